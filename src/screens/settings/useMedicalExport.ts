import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { hasMedicalDetails, selectMedicalData } from '../../services/medical/medicalData';
import { buildExportText } from '../../services/medical/medicalText';

/** Returns a function that opens the share sheet with the medical record as plain text. */
export function useMedicalExport(): () => Promise<void> {
  const { t } = useTranslation();
  const { device, store, setupSession } = useServices();
  const { showMessage } = useDialogs();
  const dateFormatter = useDateFormatter();

  return async () => {
    const data = selectMedicalData(store.getData());
    if (!hasMedicalDetails(data)) {
      return showMessage({
        title: t('settings.medicalExport.emptyTitle'),
        message: t('settings.medicalExport.emptyMessage'),
      });
    }
    const isShared = await setupSession.runWithSystemUi(() =>
      device.composer.shareText(t('medical.title'), buildExportText(data, { t, dateFormatter })),
    );
    if (!isShared) {
      return showMessage({
        title: t('settings.medicalExport.failedTitle'),
        message: t('settings.medicalExport.failedMessage'),
      });
    }
  };
}
