import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeading } from '../../components/SectionHeading';
import { LockScreenSwitch } from './LockScreenSwitch';
import { useMedicalExport } from './useMedicalExport';

export function MedicalIdSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const exportRecord = useMedicalExport();
  return (
    <>
      <SectionHeading>{t('settings.sections.medicalId')}</SectionHeading>
      <NavigationRow
        icon="medical-bag"
        title={t('medical.editor.title')}
        detail={t('settings.medicalEditor.detail')}
        onPress={() => navigate('MedicalEditor')}
      />
      <NavigationRow
        icon="share-variant"
        title={t('settings.medicalExport.title')}
        detail={t('settings.medicalExport.detail')}
        onPress={exportRecord}
      />
      <LockScreenSwitch />
    </>
  );
}
