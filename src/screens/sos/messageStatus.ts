import type { TFunction } from 'i18next';
import type { StatusTone } from '../../components/StatusRow';
import { findMessage } from '../../services/sos/eventQueries';
import type { SosEvent, SosSms } from '../../storage/records/sosEvent';

export interface MessageStatus {
  tone: StatusTone;
  detail: string;
}

function describeUnsent(event: SosEvent, message: SosSms, t: TFunction): MessageStatus {
  const isAlert = message.kind === 'alert';
  const preliminary = isAlert ? findMessage(event, 'preliminary', message.phone) : undefined;
  if (message.schedule === null) {
    return preliminary === undefined
      ? { tone: 'info', detail: t('sos.message.notSent') }
      : getMessageStatus(event, preliminary, t);
  }
  if (preliminary?.outcome === 'sent') {
    return { tone: 'success', detail: t('sos.message.preliminarySent') };
  }
  const isLocating = isAlert && event.search === null;
  return {
    tone: 'pending',
    detail: t(isLocating ? 'sos.message.waitingForLocation' : 'sos.message.waiting'),
  };
}

function describeSent({ kind, hasLocation }: SosSms, t: TFunction): string {
  if (kind === 'all_clear') {
    return t('sos.message.allClearSent');
  }
  return t(hasLocation ? 'sos.message.sentWithLocation' : 'sos.message.sentWithoutLocation');
}

/** Only a `sent` result from the radio gets the `success` tone. */
export function getMessageStatus(event: SosEvent, message: SosSms, t: TFunction): MessageStatus {
  function addRetryNote(text: string): string {
    return message.schedule === null ? text : `${text} ${t('sos.message.retrying')}`;
  }

  switch (message.outcome) {
    case 'unsent':
      return describeUnsent(event, message, t);
    case 'pending':
      return { tone: 'pending', detail: t('sos.message.pending') };
    case 'sent':
      return { tone: 'success', detail: describeSent(message, t) };
    case 'unconfirmed':
      return { tone: 'warning', detail: addRetryNote(t('sos.message.unconfirmed')) };
    case 'failed':
      return {
        tone: 'error',
        detail: addRetryNote(t(`sos.message.failures.${message.failureReason ?? 'unknown'}`)),
      };
  }
}
