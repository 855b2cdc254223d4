import { PRELIMINARY_SMS_DELAY_MS } from '../../constants/sos';
import type { DeviceStatus } from '../../device/DeviceStatus';
import type { SosEvent, SosSms } from '../../storage/records/sosEvent';
import type { MessagingContext } from '../MessagingContext';
import { findMessage, isMessageDue, listMessages } from './eventQueries';
import type { EventRepository } from './eventRepository';
import { buildMessageBody } from './messageBodies';
import {
  addMissingMessages,
  recordResult,
  recordSubmission,
  type MessageKey,
} from './messageUpdates';
import { getEventFix } from './positionSearch';

/** A waiting message is due, and has not been passed to the dispatcher. */
export interface MessageSender {
  hasWaitingAlerts(event: SosEvent): boolean;
  /** Sends the short message ahead of each alert that has waited too long for a position. */
  sendPreliminaryMessages(event: SosEvent): void;
  /** Dispatches them in order and all at once, so that a slow one delays no other. */
  sendWaitingMessages(event: SosEvent, kind: SosSms['kind']): void;
}

/** A hint for scheduling retries. A due alert is attempted whatever it returns. */
export function canSendSms({ hasCellService, permissions }: DeviceStatus): boolean {
  return hasCellService && permissions.sendSms;
}

/** The ages at which a scheduled message needs attention. */
export function listMessageDeadlines(event: SosEvent): number[] {
  return listMessages(event).flatMap(({ schedule }) =>
    schedule === null
      ? []
      : [schedule.dueAgeMs, schedule.dueAgeMs + PRELIMINARY_SMS_DELAY_MS, schedule.expiryAgeMs],
  );
}

function getMessageId(event: SosEvent, { kind, phone }: MessageKey): string {
  return `${event.id}:${kind}:${phone}`;
}

export function createMessageSender(
  { device, store, deviceStatus, i18n, smsDispatcher }: MessagingContext,
  events: EventRepository,
  onResult: () => void,
): MessageSender {
  const inFlightIds = new Set<string>();
  /** By alert id: the alert's `attemptCount` when a preliminary message last preceded it. */
  const precededAttemptCounts = new Map<string, number>();

  function isCancelled(event: SosEvent, { kind, phone }: MessageKey): boolean {
    const current = events.getCurrent();
    const scheduledKind = kind === 'preliminary' ? 'alert' : kind;
    return current?.id !== event.id || !findMessage(current, scheduledKind, phone)?.schedule;
  }

  async function sendMessage(event: SosEvent, key: MessageKey): Promise<void> {
    const { kind, phone } = key;
    const id = getMessageId(event, key);
    const fix = kind === 'alert' ? getEventFix(event) : null;
    const template = store.getData().sosSettings.messageTemplate;
    inFlightIds.add(id);
    const result = await smsDispatcher.send({
      phone,
      body: buildMessageBody(i18n.t, device.clock, { kind, isTest: event.isTest, template, fix }),
      priority: 'sos',
      logEntry: kind === 'alert' ? { id, reason: 'sos', fix } : undefined,
      isCancelled: () => isCancelled(event, key),
      onSubmit: () => events.update(event, recordSubmission(key, fix !== null)),
    });
    inFlightIds.delete(id);
    if (result.outcome !== 'cancelled') {
      events.update(event, recordResult(key, result, canSendSms(deviceStatus.getState())));
    }
    onResult();
  }

  function listWaitingMessages(event: SosEvent, kind: SosSms['kind']): SosSms[] {
    return listMessages(event, kind).filter(
      message => isMessageDue(event, message) && !inFlightIds.has(getMessageId(event, message)),
    );
  }

  function needsPreliminaryMessage(event: SosEvent, alert: SosSms): boolean {
    const { phone, schedule, attemptCount } = alert;
    const isOverdue =
      schedule !== null && event.checkpoint.ageMs >= schedule.dueAgeMs + PRELIMINARY_SMS_DELAY_MS;
    const isRedundant =
      findMessage(event, 'preliminary', phone)?.outcome === 'sent' ||
      inFlightIds.has(getMessageId(event, { kind: 'preliminary', phone })) ||
      precededAttemptCounts.get(getMessageId(event, alert)) === attemptCount;
    // A retry that is expected to fail would only use up Android's send limit.
    const isWorthSending = attemptCount === 0 || canSendSms(deviceStatus.getState());
    return isOverdue && !isRedundant && isWorthSending;
  }

  return {
    hasWaitingAlerts: event => listWaitingMessages(event, 'alert').length > 0,
    sendPreliminaryMessages(event) {
      for (const alert of listWaitingMessages(event, 'alert')) {
        if (needsPreliminaryMessage(event, alert)) {
          const key: MessageKey = { kind: 'preliminary', phone: alert.phone };
          precededAttemptCounts.set(getMessageId(event, alert), alert.attemptCount);
          sendMessage(
            events.update(event, latest => addMissingMessages(latest, [key])),
            key,
          );
        }
      }
    },
    sendWaitingMessages(event, kind) {
      listWaitingMessages(event, kind).forEach(message => sendMessage(event, message));
    },
  };
}
