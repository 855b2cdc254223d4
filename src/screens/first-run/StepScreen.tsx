import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import type { IconName } from '../../components/Icon';
import { Question } from '../../components/Question';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollArea } from '../../components/ScrollArea';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import type { FirstRunStep } from '../../services/firstRun';
import { StepProgress } from './StepProgress';
import { useStepActions } from './useStepActions';

const STEP_ICONS: Record<FirstRunStep, IconName> = {
  launcherChoice: 'coach-lamp',
  contacts: 'account-multiple',
  phone: 'phone',
  sendSms: 'message-alert',
  location: 'map-marker',
  sosRecipient: 'account-heart',
  returnShortcut: 'arrow-u-left-top-bold',
  defaultHome: 'home',
};

export function StepScreen({ step }: { step: FirstRunStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptStep, skipStep } = useStepActions(step);
  const isDefaultHome = useDeviceStatus(status => status.isDefaultHome);
  // Android's own chooser can grant the role before the app first opens.
  const isAlreadyChosen = step === 'launcherChoice' && isDefaultHome;
  const textKey = isAlreadyChosen ? 'welcome' : step;

  const controls = (
    <>
      <BigButton label={t(`firstRun.${textKey}.accept`)} variant="primary" onPress={acceptStep} />
      {!isAlreadyChosen && <BigButton label={t('common.notNow')} onPress={skipStep} />}
    </>
  );
  return (
    <ScreenLayout controls={controls}>
      <StepProgress step={step} />
      <ScrollArea>
        <Question
          icon={STEP_ICONS[step]}
          title={t(`firstRun.${textKey}.title`)}
          explanation={t(`firstRun.${textKey}.reason`)}
        />
        {step === 'launcherChoice' && (
          <BigButton
            label={t('firstRun.restoreBackup')}
            icon="backup-restore"
            size="minimum"
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        )}
      </ScrollArea>
    </ScreenLayout>
  );
}
