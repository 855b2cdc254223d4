import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useStoredData } from '../../hooks/useStoredData';
import { hasPin } from '../../services/pin/pinService';

export function ProtectionSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPinSet = useStoredData(data => hasPin(data.settings));
  return (
    <>
      <SectionHeading>{t('settings.sections.protection')}</SectionHeading>
      <NavigationRow
        icon="lock"
        title={t('pin.title')}
        detail={isPinSet ? t('pin.isSet') : t('pin.isNotSet')}
        onPress={() => navigate('PinSettings')}
      />
      <NavigationRow
        icon="content-save"
        title={t('backup.save.title')}
        detail={t('settings.saveBackup.detail')}
        onPress={() => navigate('SaveBackup')}
      />
      <NavigationRow
        icon="backup-restore"
        title={t('backup.restore.title')}
        detail={t('settings.restoreBackup.detail')}
        onPress={() => navigate('RestoreBackup')}
      />
    </>
  );
}
