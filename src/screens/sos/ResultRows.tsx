import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusRow, type StatusTone } from '../../components/StatusRow';
import { useDisplayName } from '../../hooks/useDisplayName';
import { canRetryMessage } from '../../services/sos/eventQueries';
import type { SosCall, SosEvent, SosSms } from '../../storage/records/sosEvent';
import { getMessageStatus } from './messageStatus';

/** No outcome is a success, because the phone cannot tell an answer from voicemail. */
const CALL_TONES: Record<SosCall['outcome'], StatusTone> = {
  started: 'info',
  dialer_opened: 'info',
  unconfirmed: 'warning',
  failed: 'error',
};

interface ResultRowsProps {
  event: SosEvent;
  messages: SosSms[];
  calls: SosCall[];
  onRetry?(message: SosSms): void;
}

/** One row for each reply, text and call. */
export const ResultRows = memo(function ResultRowsView({
  event,
  messages,
  calls,
  onRetry,
}: ResultRowsProps) {
  const { t } = useTranslation();
  const getName = useDisplayName();

  function getRetryAction(message: SosSms) {
    if (onRetry === undefined || !canRetryMessage(event, message)) {
      return undefined;
    }
    return {
      label: t('common.retry'),
      accessibilityLabel: t('sos.status.retryLabel', { name: getName(message) }),
      onPress: () => onRetry(message),
    };
  }

  return (
    <>
      {event.repliedPhones.map(phone => (
        <StatusRow
          key={phone}
          tone="success"
          icon="message-check"
          title={t('sos.status.replied', { name: getName({ phone }) })}
          isHighlighted
        />
      ))}
      {messages.map(message => (
        <StatusRow
          key={`${message.kind} ${message.phone}`}
          title={getName(message)}
          action={getRetryAction(message)}
          {...getMessageStatus(event, message, t)}
        />
      ))}
      {calls.map((call, index) => (
        <StatusRow
          key={index}
          tone={CALL_TONES[call.outcome]}
          icon="phone"
          title={t(call.outcome === 'dialer_opened' ? 'sos.call.dialerTitle' : 'sos.call.title', {
            name: getName(call),
          })}
          detail={t(`sos.call.outcomes.${call.outcome}`)}
        />
      ))}
    </>
  );
});
