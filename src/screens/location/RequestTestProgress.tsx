import { useTranslation } from 'react-i18next';
import { ProgressRow } from '../../components/ProgressRow';
import { StatusRow } from '../../components/StatusRow';
import { SECOND_MS } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRegion } from '../../hooks/useRegion';
import { useServices } from '../../hooks/useServices';
import { getCurrentInstant } from '../../services/sharing/instant';
import { isRequestThrottled } from '../../services/sharing/requestListener';
import type { TrustedRequester } from '../../storage/records/sharing';
import type { Instant } from '../../storage/records/sharingState';
import { formatPhoneNumber } from '../../utils/phoneNumber';

interface RequestTestProgressProps {
  requester: TrustedRequester;
  lastRequest: Instant | undefined;
}

/** Shows whether a request from `requester` would be answered now. */
export function RequestTestProgress({ requester, lastRequest }: RequestTestProgressProps) {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const region = useRegion();
  // Renders every second, so that the hint disappears when the throttle ends.
  useCurrentTime(SECOND_MS);
  if (!requester.enabled) {
    return (
      <StatusRow
        tone="warning"
        title={t('location.test.disabledTitle', { name: requester.name })}
        detail={t('location.test.disabledDetail')}
        isHighlighted
      />
    );
  }
  const number = formatPhoneNumber(requester.phone, region);
  const isThrottled = isRequestThrottled(lastRequest, getCurrentInstant(clock));
  return (
    <ProgressRow
      title={t('location.test.waiting')}
      detail={
        isThrottled ? t('location.test.throttled') : t('location.test.expectedSender', { number })
      }
    />
  );
}
