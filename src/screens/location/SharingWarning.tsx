import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components/StatusRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useStoredData } from '../../hooks/useStoredData';
import { listEnabledFeatures } from '../../services/sharing/sharingConfig';
import { listMissingPermissions } from '../../services/sharing/sharingPermissions';
import { useSharingAccess } from './useSharingAccess';
import { useSharingConfig } from './useSharingConfig';

/** The most serious obstacle to the enabled sharing, if there is one, with its remedy. */
export function SharingWarning() {
  const { t } = useTranslation();
  const config = useSharingConfig();
  const status = useDeviceStatus(currentStatus => currentStatus);
  const isSuspended = useStoredData(data => data.sharingState.isSuspended);
  const { requestAccess } = useSharingAccess();
  const openSystemSettings = useOpenSystemSettings();
  const features = listEnabledFeatures(config, status);

  function describeProblem() {
    const allowAction = {
      label: t('location.problems.allow'),
      onPress: () => requestAccess(features),
    };
    const [missingPermission] = listMissingPermissions(config, status);
    if (isSuspended) {
      return {
        title: t('location.problems.suspended'),
        detail: t('location.problems.suspendedDetail'),
        action: allowAction,
      };
    }
    if (missingPermission !== undefined) {
      return {
        title: t('location.problems.permissionMissing'),
        detail: t(`location.access.${missingPermission}.reason`),
        action: allowAction,
      };
    }
    if (!status.isLocationEnabled) {
      return {
        title: t('location.problems.locationOff'),
        detail: t('location.problems.locationDetail'),
        action: {
          label: t('location.problems.turnOn'),
          onPress: () => openSystemSettings('location'),
        },
      };
    }
    if (!status.isBatteryExempt) {
      return {
        title: t('location.problems.batteryLimited'),
        detail: t('location.problems.batteryLimitedDetail'),
        action: allowAction,
      };
    }
    return null;
  }

  const problem = features.length > 0 ? describeProblem() : null;
  return problem && <StatusRow {...problem} tone="warning" isHighlighted />;
}
