import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { StatusRow } from '../../components/StatusRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import {
  getSettingsGuide,
  type SettingsGuide,
  type SettingsGuideName,
} from '../../services/safety/settingsGuides';
import type { ScreenProps } from '../navigation/RouteDefinition';

/** Closes by itself once the setting has been changed. */
export function SettingsGuideScreen({ route }: ScreenProps<{ guideName: SettingsGuideName }>) {
  const { guideName } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openSystemSettings = useOpenSystemSettings();
  const deviceStatus = useDeviceStatus(status => status);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const guide = getSettingsGuide(guideName, deviceStatus);
  const hasFailedAttempt = hasOpenedSettings && guide.isComplete === false;

  useAnnouncement(hasFailedAttempt ? t('permissions.incompleteTitle') : null);
  useEffect(() => {
    if (guide.isComplete && isFocused) {
      navigation.goBack();
    }
  }, [guide.isComplete, isFocused, navigation]);

  function translateSteps(stepNames: SettingsGuide['stepNames']): string[] {
    const channel = t('notifications.sharingChannel');
    const medicalIdChannel = t('notifications.medicalIdChannel');
    return stepNames.map(name => t(`permissions.steps.${name}`, { channel, medicalIdChannel }));
  }

  const actions = (
    <BigButton
      label={t('permissions.openSettings')}
      icon="cog"
      variant="primary"
      onPress={async () => setHasOpenedSettings(await openSystemSettings(guide.page))}
    />
  );
  return (
    <Screen
      title={t(`permissions.titles.${guideName}`)}
      subtitle={hasFailedAttempt ? undefined : t('permissions.introduction')}
      actions={actions}
    >
      {hasFailedAttempt && (
        <StatusRow
          tone="warning"
          title={t('permissions.incompleteTitle')}
          detail={t('permissions.incompleteDetail')}
          isHighlighted
        />
      )}
      <NumberedSteps steps={translateSteps([...guide.stepNames, 'returnToApp'])} />
      {guide.restrictedStepNames && (
        <>
          <SectionHeading>{t('permissions.restrictedHeading')}</SectionHeading>
          <NumberedSteps steps={translateSteps(guide.restrictedStepNames)} />
        </>
      )}
    </Screen>
  );
}
