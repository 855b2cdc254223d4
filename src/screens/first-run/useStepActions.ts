import { useNavigation } from '@react-navigation/native';
import { useRequestHomeRole } from '../../hooks/useRequestHomeRole';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { useRequestReturnShortcut } from '../../hooks/useRequestReturnShortcut';
import { useRequestSmsPermissions } from '../../hooks/useRequestSmsPermissions';
import { useServices } from '../../hooks/useServices';
import { answerLauncherChoice, goToNextStep, type FirstRunStep } from '../../services/firstRun';

/** A refusal in a system dialog also completes `step`, so that nothing is asked twice. */
export function useStepActions(step: FirstRunStep) {
  const services = useServices();
  const navigation = useNavigation();
  const requestPermission = useRequestPermission();
  const requestSmsPermissions = useRequestSmsPermissions();
  const requestReturnShortcut = useRequestReturnShortcut();
  const requestHomeRole = useRequestHomeRole();

  async function acceptStep(): Promise<void> {
    switch (step) {
      case 'launcherChoice':
        answerLauncherChoice(services, true);
        return;
      case 'sosRecipient':
        // Saving a recipient satisfies the step. Leaving the editor without one returns to it.
        navigation.navigate('ContactEditor', { isSosRecipient: true });
        return;
      case 'sendSms':
        await requestSmsPermissions();
        break;
      case 'returnShortcut':
        await requestReturnShortcut();
        break;
      case 'defaultHome':
        await requestHomeRole();
        break;
      default:
        await requestPermission(step);
    }
    goToNextStep(services, step);
  }

  function skipStep(): void {
    if (step === 'launcherChoice') {
      answerLauncherChoice(services, false);
    } else {
      goToNextStep(services, step);
    }
  }

  return { acceptStep, skipStep };
}
