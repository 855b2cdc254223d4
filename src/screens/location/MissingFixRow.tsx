import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components/StatusRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useRequestPermission } from '../../hooks/useRequestPermission';

/** Explains why there is no position, and offers the remedy for that cause. */
export function MissingFixRow({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const requestPermission = useRequestPermission();
  const openSystemSettings = useOpenSystemSettings();
  const isPermitted = useDeviceStatus(status => status.permissions.location);
  const isLocationEnabled = useDeviceStatus(status => status.isLocationEnabled);

  function describeCause() {
    if (!isPermitted) {
      return {
        title: t('location.problems.locationDenied'),
        detail: t('location.problems.locationDetail'),
        action: {
          label: t('location.problems.allow'),
          onPress: () => requestPermission('location').then(onRetry),
        },
      };
    }
    if (!isLocationEnabled) {
      return {
        title: t('location.problems.locationOff'),
        detail: t('location.problems.locationDetail'),
        action: {
          label: t('location.problems.turnOn'),
          onPress: () => openSystemSettings('location').then(onRetry),
        },
      };
    }
    return {
      title: t('location.problems.notFound'),
      detail: t('location.problems.notFoundDetail'),
      action: { label: t('location.problems.tryAgain'), onPress: onRetry },
    };
  }

  const cause = describeCause();
  useAnnouncement(cause.title);
  return <StatusRow {...cause} tone="warning" isHighlighted />;
}
