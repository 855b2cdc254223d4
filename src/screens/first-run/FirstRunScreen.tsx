import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBackKey } from '../../hooks/useBackKey';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { finishFirstRun, getCurrentStep, goToPreviousStep } from '../../services/firstRun';
import { StepScreen } from './StepScreen';

/** The step is derived from stored data and the phone's status, so it survives a process kill. */
export function FirstRunScreen() {
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const deviceStatus = useDeviceStatus(status => status);
  const step = useStoredData(data => getCurrentStep(data, deviceStatus));

  const hasPreviousStep = step !== null && step !== 'launcherChoice';
  useBackKey(isFocused && hasPreviousStep ? () => goToPreviousStep(services, step) : undefined);

  useEffect(() => {
    if (isFocused && step === null) {
      finishFirstRun(services);
      navigation.dispatch(StackActions.replace('Home'));
    }
  }, [isFocused, step, services, navigation]);

  // Behind another screen, a new step's title would take the accessibility focus.
  return isFocused && step !== null ? <StepScreen key={step} step={step} /> : null;
}
