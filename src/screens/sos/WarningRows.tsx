import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusRow } from '../../components/StatusRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useIsDataLoaded } from '../../hooks/useIsDataLoaded';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useServices } from '../../hooks/useServices';
import { listSosWarnings } from '../../services/sos/statusWarnings';
import type { SosEvent } from '../../storage/records/sosEvent';

/** A banner for each condition of the phone that limits `event`. */
export function WarningRows({ event }: { event: SosEvent }) {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const deviceStatus = useDeviceStatus(status => status);
  const hasUnsavedChanges = useStore(useServices().store, state => state.hasUnsavedChanges);
  const isLoaded = useIsDataLoaded();
  const warnings = [
    ...(isLoaded ? [] : (['unloaded'] as const)),
    ...listSosWarnings(event, deviceStatus),
    ...(isLoaded && hasUnsavedChanges ? (['unsaved'] as const) : []),
  ];
  const airplaneModeAction = {
    label: t('sos.warnings.turnOff'),
    onPress: () => openSystemSettings('airplane_mode'),
  };

  return warnings.map(warning => (
    <StatusRow
      key={warning}
      tone="warning"
      title={t(`sos.warnings.${warning}.title`)}
      detail={t(`sos.warnings.${warning}.detail`)}
      action={warning === 'airplaneMode' ? airplaneModeAction : undefined}
      isHighlighted
    />
  ));
}
