import { MAX_SOS_DURATION_MS, SOS_HISTORY_LIMITS } from '../../constants/sos';
import type { SosEvent } from '../../storage/records/sosEvent';
import type { ServiceContext } from '../ServiceContext';
import { advanceCheckpoint } from './eventAge';
import {
  getCurrentEvent,
  isHoldCompleted,
  isSendingFirstAlerts,
  listCalls,
  listMessages,
} from './eventQueries';

/** Receives the event with a current checkpoint, and returns its replacement. */
export type EventUpdate = (event: SosEvent) => SosEvent;

/** Every change is visible synchronously and written afterwards, so no step waits for storage. */
export interface EventRepository {
  getCurrent(): SosEvent | undefined;
  /** Returns the latest version of `snapshot`. */
  getLatest(snapshot: SosEvent): SosEvent;
  /** Makes `event` the newest, replacing any event with its id. */
  save(event: SosEvent): void;
  remove(eventId: string): void;
  /** Also advances the checkpoint and derives `state`. Returns the updated event. */
  update(snapshot: SosEvent, update?: EventUpdate): SosEvent;
  cancelArmedEvents(): void;
}

function deriveRunningState(event: SosEvent): SosEvent['state'] | null {
  const { phase } = event.ladder;
  if (event.checkpoint.ageMs >= MAX_SOS_DURATION_MS) {
    return null;
  }
  if (phase !== 'waiting' && phase !== 'ended') {
    return 'calling';
  }
  if (isSendingFirstAlerts(event)) {
    return event.search === null ? 'locating' : 'sending';
  }
  return phase === 'waiting' ? 'sending' : null;
}

function deriveFinalState(event: SosEvent): SosEvent['state'] {
  const hasSucceeded =
    listMessages(event).some(({ outcome }) => outcome === 'sent') ||
    listCalls(event).some(({ outcome }) => outcome === 'started' || outcome === 'dialer_opened');
  return hasSucceeded || event.isStopped ? 'done' : 'failed';
}

function getHistoryCategory(event: SosEvent): keyof typeof SOS_HISTORY_LIMITS {
  if (!isHoldCompleted(event)) {
    return 'cancelled';
  }
  return event.isTest ? 'test' : 'real';
}

function limitHistory(events: SosEvent[]): SosEvent[] {
  const counts = { real: 0, test: 0, cancelled: 0 };
  return events.filter(event => {
    const category = getHistoryCategory(event);
    counts[category] += 1;
    return counts[category] <= SOS_HISTORY_LIMITS[category];
  });
}

export function createEventRepository({ device, store }: ServiceContext): EventRepository {
  function listEvents(): SosEvent[] {
    return store.getData().sosEvents;
  }

  function setEvents(sosEvents: SosEvent[]): void {
    store.apply(() => ({ sosEvents }));
  }

  function getLatest(snapshot: SosEvent): SosEvent {
    return listEvents().find(({ id }) => id === snapshot.id) ?? snapshot;
  }

  function updateEvent(snapshot: SosEvent, update?: EventUpdate): SosEvent {
    const stored = getLatest(snapshot);
    const current = { ...stored, checkpoint: advanceCheckpoint(device.clock, stored.checkpoint) };
    const changed = update?.(current) ?? current;
    const updated = { ...changed, state: deriveRunningState(changed) ?? deriveFinalState(changed) };
    setEvents(listEvents().map(event => (event === stored ? updated : event)));
    return updated;
  }

  function cancelArmedEvents(): void {
    if (listEvents().some(({ state }) => state === 'armed')) {
      setEvents(
        listEvents().map(event =>
          event.state === 'armed' ? { ...event, state: 'cancelled' } : event,
        ),
      );
    }
  }

  return {
    getCurrent: () => getCurrentEvent(store.getData()),
    getLatest,
    save: event =>
      setEvents(limitHistory([event, ...listEvents().filter(({ id }) => id !== event.id)])),
    remove: eventId => setEvents(listEvents().filter(({ id }) => id !== eventId)),
    update: updateEvent,
    cancelArmedEvents,
  };
}
