import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { Screen } from '../../components/Screen';
import { GeneralSection } from './GeneralSection';
import { HomeScreenSection } from './HomeScreenSection';
import { MedicalIdSection } from './MedicalIdSection';
import { ProtectionSection } from './ProtectionSection';
import { SafetySection } from './SafetySection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <SafetySection />
      <HomeScreenSection />
      <DeferredContent>
        <MedicalIdSection />
        <ProtectionSection />
        <GeneralSection />
      </DeferredContent>
    </Screen>
  );
}
