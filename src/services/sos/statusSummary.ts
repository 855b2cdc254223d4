import type { TFunction } from 'i18next';
import { SECOND_MS } from '../../constants/time';
import type { SosEvent } from '../../storage/records/sosEvent';
import {
  getCurrentCall,
  getNextCallPhone,
  getSosActivity,
  hasRecipients,
  isDirectCall,
  listMessages,
  listReportedMessages,
} from './eventQueries';
import { getPhaseDeadline } from './ladderUpdates';

export interface StatusWording {
  t: TFunction;
  getName(person: { phone: string }): string;
}

export function getCountdownSeconds(event: SosEvent, ageMs: number): number {
  return Math.max(1, Math.ceil((getPhaseDeadline(event) - ageMs) / SECOND_MS));
}

function describeCalling(event: SosEvent, { t, getName }: StatusWording, seconds: number): string {
  const { phase } = event.ladder;
  const call = getCurrentCall(event);
  const nextPhone = getNextCallPhone(event);
  if (phase === 'no_service') {
    return t('sos.headline.noService');
  }
  if (phase === 'countdown' && nextPhone !== undefined) {
    return t('sos.headline.countdown', { name: getName({ phone: nextPhone }), count: seconds });
  }
  if (call === undefined || (phase === 'in_call' && call.outcome !== 'started')) {
    return t('sos.headline.otherCall');
  }
  return t(isDirectCall(call) ? 'sos.headline.calling' : 'sos.headline.dialer', {
    name: getName(call),
  });
}

function describeEnding(event: SosEvent, t: TFunction): string {
  if (event.isStopped) {
    return t(event.isTest ? 'sos.headline.testEnded' : 'sos.headline.stopped');
  }
  if (!hasRecipients(event)) {
    return t('sos.headline.nobody');
  }
  if (listMessages(event, 'alert').some(({ outcome }) => outcome === 'sent')) {
    return t('sos.headline.sent');
  }
  if (getSosActivity(event) === 'retrying') {
    return t('sos.headline.retrying');
  }
  return t(event.state === 'done' ? 'sos.headline.ended' : 'sos.headline.failed');
}

/** The one sentence that is both shown and spoken. */
export function getHeadline(
  event: SosEvent,
  wording: StatusWording,
  countdownSeconds = getCountdownSeconds(event, event.checkpoint.ageMs),
): string {
  switch (event.state) {
    case 'armed':
    case 'cancelled':
      return wording.t('sos.headline.cancelled');
    case 'locating':
    case 'sending':
      return wording.t(`sos.headline.${event.state}`);
    case 'calling':
      return describeCalling(event, wording, countdownSeconds);
    case 'done':
    case 'failed':
      return describeEnding(event, wording.t);
  }
}

/** Returns `undefined` until a message has been attempted. */
export function getMessageTally(event: SosEvent, t: TFunction): string | undefined {
  const messages = listReportedMessages(event);
  if (messages.every(({ outcome }) => outcome === 'unsent')) {
    return undefined;
  }
  const isAllClear = messages.some(({ kind }) => kind === 'all_clear');
  return t(isAllClear ? 'sos.tally.allClears' : 'sos.tally.alerts', {
    count: messages.length,
    sentCount: messages.filter(({ outcome }) => outcome === 'sent').length,
  });
}
