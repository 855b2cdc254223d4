import { CALL_COUNTDOWN_SPEECH_INTERVAL_SECONDS } from '../../constants/sos';
import type { SosEvent } from '../../storage/records/sosEvent';
import { getEmergencyNumber } from '../../utils/emergencyNumbers';
import { getDisplayName } from '../people';
import type { ServiceContext } from '../ServiceContext';
import { speakText } from '../speech';
import { getCurrentEvent, getSosActivity, isRunning } from './eventQueries';
import { getCountdownSeconds, getHeadline, getMessageTally } from './statusSummary';

function getOutcomeKey(event: SosEvent): string {
  const { id, state, isStopped, repliedPhones, results } = event;
  const outcomes = results.map(({ outcome }) => outcome);
  return JSON.stringify([id, state, isStopped, getSosActivity(event), repliedPhones, outcomes]);
}

/** Returns a function that speaks the status of `event` if it has changed, never during a call. */
export function createStatusAnnouncer(context: ServiceContext): (event: SosEvent) => void {
  const { device, store, deviceStatus, getRegion } = context;
  const { t } = context.i18n;

  function getName(person: { phone: string }): string {
    return getDisplayName(store.getData(), person, getRegion());
  }

  function getEmergencyHint(): string {
    // Spaces make the speech engine read single digits.
    return t('sos.speech.emergencyHint', {
      number: [...getEmergencyNumber(getRegion())].join(' '),
    });
  }

  function listSentences(event: SosEvent): (string | undefined)[] {
    if (event.ladder.phase === 'countdown') {
      const interval = CALL_COUNTDOWN_SPEECH_INTERVAL_SECONDS;
      const seconds = getCountdownSeconds(event, event.checkpoint.ageMs);
      const spokenSeconds = Math.ceil(seconds / interval) * interval;
      return [getHeadline(event, { t, getName }, spokenSeconds), t('sos.speech.stopHint')];
    }
    const needsOtherHelp = event.state === 'failed' && !event.isTest;
    const repliedPhones = event.isStopped ? [] : event.repliedPhones;
    return [
      ...repliedPhones.map(phone => t('sos.status.replied', { name: getName({ phone }) })),
      getHeadline(event, { t, getName }),
      event.state === 'sending' ? undefined : getMessageTally(event, t),
      needsOtherHelp ? getEmergencyHint() : undefined,
    ];
  }

  function getSpeech(event: SosEvent): string {
    return [event.isTest ? t('sos.status.test') : undefined, ...listSentences(event)]
      .filter(sentence => sentence !== undefined)
      .join('. ');
  }

  let previous: { eventId: string; outcomeKey: string; speech: string } | null = null;

  function recordAnnouncement(event: SosEvent, speech: string): void {
    previous = { eventId: event.id, outcomeKey: getOutcomeKey(event), speech };
  }

  // A process start must not repeat the last words of an SOS that has ended.
  store.onLoad(() => {
    const storedEvent = getCurrentEvent(store.getData());
    if (storedEvent !== undefined && !isRunning(storedEvent)) {
      recordAnnouncement(storedEvent, getSpeech(storedEvent));
    }
  });

  device.dialer.onCallStateChange(callState => {
    if (callState !== 'idle') {
      device.feedback.stopSpeaking();
    }
  });

  return event => {
    // A new name or language changes the wording of an ended SOS, possibly days later.
    const isUnchanged = !isRunning(event) && previous?.outcomeKey === getOutcomeKey(event);
    if (isUnchanged || device.dialer.getCallState() !== 'idle') {
      return;
    }
    const speech = getSpeech(event);
    const isRepeat = previous?.eventId === event.id && previous.speech === speech;
    recordAnnouncement(event, speech);
    if (isRepeat) {
      return;
    }
    if (deviceStatus.getState().isScreenReaderEnabled && device.window.isForeground()) {
      device.feedback.announceForAccessibility(speech);
    } else {
      speakText(context, speech);
    }
  };
}
