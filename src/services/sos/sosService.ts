import { createStore } from 'zustand/vanilla';
import type { SosEvent } from '../../storage/records/sosEvent';
import type { ReadonlyStore } from '../../storage/store';
import type { MessagingContext } from '../MessagingContext';
import { isAcknowledgement } from './acknowledgement';
import { createCallLadder } from './callLadder';
import {
  activateEvent,
  createArmedEvent,
  endEvent,
  listUnresolvedPhones,
  stopEvent,
} from './eventLifecycle';
import {
  canRetryMessage,
  findMessage,
  getCurrentEvent,
  getSosActivity,
  isAlerting,
  isCountingDown,
  isEventOpen,
  listMessages,
} from './eventQueries';
import { createEventRepository, type EventUpdate } from './eventRepository';
import { createHoldTracker, type Hold, type HoldListener, type HoldTracker } from './holdTracker';
import { createKeepAlive, getAlarmTime } from './keepAlive';
import { endLadder, recordCallAtResume } from './ladderUpdates';
import { isAwaitingLoad, retryLoad } from './loadRetry';
import { canSendSms, createMessageSender } from './messageSender';
import {
  expireMessages,
  recordLostResult,
  resetBackoff,
  restartMessage,
  type MessageKey,
} from './messageUpdates';
import {
  hasCurrentSearchResult,
  recordSearchResult,
  startPositionSearch,
  type PositionSearch,
} from './positionSearch';
import { listReplySenders, recordReply } from './replies';
import { followSetupChange, hasSosSetupChanged } from './setupChanges';
import { createStatusAnnouncer } from './statusAnnouncer';

/** The state that need not survive a kill. The rest is the current `SosEvent` in the store. */
export interface SosState {
  hold: Hold | null;
  /** Increases whenever the status screen should be shown. */
  statusRequestCount: number;
}

export interface SosService extends ReadonlyStore<SosState>, HoldTracker {
  /** Only shows the status while a real SOS is running or retrying. */
  startTest(): void;
  retryMessage(message: MessageKey): void;
  callNext(): void;
  callEmergencyNumber(): void;
  reopenDialer(): void;
  stopCalls(): void;
  /** "I am safe": ends all texts and calls, and sends the all-clear unless this is a test. */
  stopSos(): void;
}

export function createSosService(context: MessagingContext): SosService {
  const { device, store, deviceStatus, alarmScheduler, incomingSmsRouter } = context;
  const state = createStore<SosState>(() => ({ hold: null, statusRequestCount: 0 }));
  const events = createEventRepository(context);
  const sender = createMessageSender(context, events, advanceSos);
  const ladder = createCallLadder(context, events, advanceSos);
  const keepAlive = createKeepAlive(context, advanceSos);
  const announceStatus = createStatusAnnouncer(context);
  let search: PositionSearch | null = null;

  function handleHoldStart(hold: Hold): HoldListener {
    // The position stays in memory until the hold completes, so a cancelled hold stores none.
    const holdSearch = startPositionSearch(device, advanceSos);
    const armedEvent = createArmedEvent(device.clock, false);
    events.save(armedEvent);
    // If the read at start-up failed, this loads the recipients before the hold completes.
    store.synchronize();
    setHold(hold);
    return {
      onComplete() {
        completeHold(armedEvent, holdSearch);
        setHold(null);
      },
      onCancel() {
        events.cancelArmedEvents();
        setHold(null);
      },
    };
  }

  function completeHold(heldEvent: SosEvent, startedSearch: PositionSearch | null): void {
    if (isAlerting(events.getCurrent())) {
      events.remove(heldEvent.id);
    } else {
      startSos(heldEvent, startedSearch);
    }
    requestStatusScreen();
  }

  /** The new event takes over: the previous one sends and calls nothing more. */
  function startSos(heldEvent: SosEvent, startedSearch: PositionSearch | null): void {
    const previous = events.getCurrent();
    const alertedPhones = previous ? listUnresolvedPhones(events.update(previous, endEvent)) : [];
    const event = activateEvent({ ...heldEvent, alertedPhones }, store.getData(), device);
    events.save(event);
    search = startedSearch;
    advanceSos();
    if (!store.getState().isLoaded) {
      retryLoad(context, event);
    }
  }

  /**
   * Performs every step that is due. It decides from the stored event, so the same function starts
   * an SOS, continues it after each timer or result, and resumes it after a kill.
   */
  function advanceSos(): void {
    const event = events.getCurrent();
    if (event === undefined) {
      return;
    }
    if (getSosActivity(event) !== 'idle') {
      runDueSteps(events.update(event, expireMessages));
    } else {
      // Otherwise a much later Retry would take this search's result for a current position.
      search = null;
    }
    keepAlive.updateLocks(events.getLatest(event), state.getState().hold);
    announceStatus(events.getLatest(event));
  }

  function runDueSteps(event: SosEvent): void {
    // Android grants the service location access only if it starts before the call screen opens.
    keepAlive.updateLocks(event, state.getState().hold);
    updatePosition(event);
    sendDueMessages(events.getLatest(event));
    ladder.placeDueCall(events.getLatest(event));
    keepAlive.scheduleTimer(events.getLatest(event), event.checkpoint.ageMs);
  }

  function updatePosition(event: SosEvent): void {
    if (search?.isFinished) {
      events.update(event, recordSearchResult(search.fix));
      search = null;
    } else if (sender.hasWaitingAlerts(event) && !hasCurrentSearchResult(event)) {
      search ??= startPositionSearch(device, advanceSos);
    }
  }

  function sendDueMessages(event: SosEvent): void {
    if (event.isStopped) {
      sender.sendWaitingMessages(event, 'all_clear');
    } else if (hasCurrentSearchResult(event)) {
      sender.sendWaitingMessages(event, 'alert');
    } else {
      sender.sendPreliminaryMessages(event);
    }
  }

  function resumeStoredSos(): void {
    events.cancelArmedEvents();
    runCommand(event => {
      listMessages(event)
        .filter(({ outcome }) => outcome === 'pending')
        .forEach(message => events.update(event, recordLostResult(message)));
      if (event.state === 'calling') {
        events.update(event, recordCallAtResume(device.dialer.getCallState()));
      }
      // Service may have returned while the process was dead.
      retryIfOnline(event);
    });
  }

  /** The load discards `unloadedEvent`, which began while the recipients were unknown. */
  function handleLateLoad(unloadedEvent: SosEvent | undefined): void {
    resumeStoredSos();
    if (unloadedEvent !== undefined && isAwaitingLoad(unloadedEvent, device.clock)) {
      completeHold(unloadedEvent, null);
    }
  }

  function retryIfOnline(event: SosEvent): void {
    if (canSendSms(deviceStatus.getState()) && getSosActivity(event) !== 'idle') {
      events.update(event, resetBackoff);
    }
  }

  function retryMessage(event: SosEvent, { kind, phone }: MessageKey): void {
    const message = findMessage(event, kind, phone);
    if (message !== undefined && canRetryMessage(event, message)) {
      events.update(event, restartMessage(message));
    }
  }

  function runCommand(command: (event: SosEvent) => void): void {
    const event = events.getCurrent();
    if (event !== undefined) {
      command(event);
      advanceSos();
    }
  }

  function updateCurrentEvent(update: EventUpdate): void {
    runCommand(event => events.update(event, update));
  }

  function updateOpenEvent(update: EventUpdate): void {
    const event = events.getCurrent();
    if (event !== undefined && isEventOpen(event, device.clock)) {
      updateCurrentEvent(update);
    }
  }

  function setHold(hold: Hold | null): void {
    state.setState({ hold });
    keepAlive.updateLocks(events.getCurrent(), hold);
  }

  function requestStatusScreen(): void {
    state.setState(({ statusRequestCount }) => ({ statusRequestCount: statusRequestCount + 1 }));
  }

  alarmScheduler.register({
    getNextDueTime: () => getAlarmTime(events.getCurrent()),
    runDueWork: async () => advanceSos(),
  });
  incomingSmsRouter.register({
    getSenders: () => listReplySenders(events.getCurrent(), device.clock),
    async handleMessage({ from, body }) {
      if (isAcknowledgement(body)) {
        updateCurrentEvent(recordReply(from));
      }
    },
  });
  device.dialer.onCallStateChange(advanceSos);
  deviceStatus.subscribe((status, previousStatus) => {
    if (canSendSms(status) !== canSendSms(previousStatus)) {
      runCommand(retryIfOnline);
    }
  });
  store.subscribe(({ data, isLoaded }, previousState) => {
    if (isLoaded && !previousState.isLoaded) {
      handleLateLoad(getCurrentEvent(previousState.data));
    } else if (hasSosSetupChanged(previousState.data, data)) {
      updateOpenEvent(followSetupChange(previousState.data, data));
    }
    // Stop must be on the screen while the countdown is spoken.
    if (isCountingDown(data) && !isCountingDown(previousState.data)) {
      requestStatusScreen();
    }
  });
  resumeStoredSos();

  return {
    ...state,
    ...createHoldTracker(context, handleHoldStart),
    startTest() {
      const event = events.getCurrent();
      if (event?.isTest || getSosActivity(event) === 'idle') {
        startSos(createArmedEvent(device.clock, true), null);
      }
      requestStatusScreen();
    },
    retryMessage: message => runCommand(event => retryMessage(event, message)),
    callNext: () => runCommand(ladder.callNext),
    callEmergencyNumber: () => runCommand(ladder.callEmergencyNumber),
    reopenDialer: () => runCommand(ladder.reopenDialer),
    stopCalls: () => updateCurrentEvent(endLadder),
    stopSos: () => updateCurrentEvent(stopEvent),
  };
}
