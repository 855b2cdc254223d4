import type { OutgoingText } from '../../dev/phone/History';
import { createPermissionFlags } from '../../dev/phone/PhoneConfig';
import { SMS_RESULT_TIMEOUT_MS } from '../../src/constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getMessageStatus } from '../../src/screens/sos/messageStatus';
import { createServices } from '../../src/services/createServices';
import {
  getCurrentEvent,
  getSosActivity,
  listCalls,
  listMessages,
} from '../../src/services/sos/eventQueries';
import { createRecipients, HOLD_MS, listSentTexts } from '../support/sosHold';
import { createPhone } from '../support/startPhone';
import type { SosScenario } from './sosScenarios';

/** Long enough for several alarms that are each 31 minutes late. */
const RECOVERY_TIME_MS = 4 * HOUR_MS;

const HEALTHY_STATE = {
  signal: true,
  radioFaults: [],
  isStorageWriteFailing: false,
  permissions: createPermissionFlags(true),
};

function getMessageKind({ body }: Pick<OutgoingText, 'body'>): string {
  if (body.startsWith('I am safe')) {
    return 'all_clear';
  }
  return body.endsWith('follows.') ? 'preliminary' : 'alert';
}

function listOverstatements(phone, event): string[] {
  const sentTexts = listSentTexts(phone);
  const messages = listMessages(event).filter(message => {
    const claimedKind = message.outcome === 'unsent' ? 'preliminary' : message.kind;
    const isReported = sentTexts.some(
      text =>
        text.to === message.phone &&
        getMessageKind(text) === claimedKind &&
        text.body.includes('maps') === message.hasLocation,
    );
    return getMessageStatus(event, message, String).tone === 'success' && !isReported;
  });
  const calls = listCalls(event).filter(
    call =>
      call.outcome === 'started' &&
      !phone.getCalls().some(({ to, outcome }) => to === call.phone && outcome === 'placed'),
  );
  return [...messages, ...calls].map(result => `overstated ${result.channel} to ${result.phone}`);
}

/** Creates a phone that runs the real services, and records observations of it. */
function createObservedPhone({ recipients, sosSettings, state }: SosScenario) {
  const sosRecipients = recipients.map((channels, index) => ({
    ...createRecipients()[index],
    ...channels,
  }));
  const observations = {
    smsPhones: sosRecipients
      .filter(({ sendSms }) => sendSms && sosSettings.mode !== 'call')
      .map(recipient => recipient.phone),
    killCount: 0,
    /** Sends for which a live process got no result. */
    unconfirmedSends: [],
    overstatements: [],
    hasStarted: false,
    isStartStored: false,
    isStopped: false,
    /** The length of the phone's log when "I am safe" reached storage. */
    logLengthAtStop: Infinity,
  };

  function observeSends(device): void {
    const { send } = device.sms;
    device.sms.send = (to, body, subscriptionId) => {
      const { killCount } = observations;
      const result = send(to, body, subscriptionId);
      const cancelTimer = phone.system.scheduler.schedule(SMS_RESULT_TIMEOUT_MS - 1, () => {
        if (killCount === observations.killCount) {
          observations.unconfirmedSends.push({ to, body });
        }
      });
      result.then(cancelTimer, cancelTimer);
      return result;
    };
  }

  async function startProcess(device) {
    observeSends(device);
    const services = await createServices(device);
    services.store.subscribe(({ data }, previous) => {
      const event = getCurrentEvent(data);
      if (event !== undefined && event !== getCurrentEvent(previous.data)) {
        observations.hasStarted = true;
        observations.overstatements.push(...listOverstatements(phone, event));
      }
    });
    return services;
  }

  const phone = createPhone(
    {
      preset: 'fresh',
      data: { sosRecipients, sosSettings },
      state: { ...HEALTHY_STATE, ...state },
    },
    { startProcess },
  );
  phone.system.runtime.subscribe(({ app }, previous) => {
    observations.killCount += app === null && previous.app !== null ? 1 : 0;
  });
  phone.system.state.subscribe(({ storage }, previous) => {
    if (storage.sosEvents !== previous.storage.sosEvents) {
      observations.isStartStored ||= storage.sosEvents.includes('"kind":"alert"');
      if (observations.isStopped && storage.sosEvents.includes('"isStopped":true')) {
        observations.logLengthAtStop = Math.min(observations.logLengthAtStop, phone.log().length);
      }
    }
  });
  return { phone, observations };
}

async function performAction({ phone, observations }, [name, ...args]): Promise<void> {
  if (name === 'jumpClock') {
    await phone.setTime(phone.getTime() + args[0]);
  } else if (name === 'confirmSafe') {
    await phone.openApp();
    if (phone.isProcessRunning()) {
      observations.isStopped = true;
      phone.getServices().sos.stopSos();
    }
  } else {
    await phone[name](...args);
  }
}

/** Only the wall clock spans a reboot, so a skipped day that was not stored reads as a real one. */
function mayExpire({ faultsBeforeHold, steps }: SosScenario): boolean {
  const actions = [...faultsBeforeHold, ...steps.map(({ action }) => action)];
  const losesWrite = ([, argument]) =>
    argument?.isStorageWriteFailing ||
    argument?.method === 'storage.setMany' ||
    argument?.effect?.startsWith('kill');
  return (
    actions.some(([name]) => name === 'reboot') &&
    actions.some(([name, jumpMs]) => name === 'jumpClock' && jumpMs >= DAY_MS) &&
    actions.some(losesWrite)
  );
}

function listUntextedPhones({ phone, observations }): string[] {
  const isAlertRequired =
    (observations.isStartStored || (observations.hasStarted && observations.killCount === 0)) &&
    !observations.isStopped;
  return observations.smsPhones.filter(to => {
    const isAlert = text => text.to === to && getMessageKind(text) === 'alert';
    return isAlertRequired && !listSentTexts(phone).some(isAlert);
  });
}

function listExcessRepeats({ phone, observations }): OutgoingText[] {
  const texts = phone.getTexts().filter(({ outcome }) => outcome !== 'failed');
  return texts.filter(text => {
    const isSame = other => other.to === text.to && getMessageKind(other) === getMessageKind(text);
    const allowedCount =
      1 + observations.killCount + observations.unconfirmedSends.filter(isSame).length;
    return texts.filter(isSame).length > allowedCount;
  });
}

function hasEnded(phone): boolean {
  const event = getCurrentEvent(phone.getServices().store.getData());
  return (
    getSosActivity(event) === 'idle' &&
    phone.getAlarmTime() === null &&
    !phone.isForegroundServiceRunning() &&
    !phone.isKeepAwakeOn()
  );
}

/** Runs `scenario`, lets the phone recover untouched, and returns each violated invariant. */
export async function findViolations(scenario: SosScenario): Promise<string[]> {
  const run = createObservedPhone(scenario);
  const { phone, observations } = run;
  await phone.openApp();
  for (const action of scenario.faultsBeforeHold) {
    await performAction(run, action);
  }

  observations.killCount = 0;
  const sos = phone.isProcessRunning() ? phone.getServices().sos : undefined;
  sos?.handleTouchDown('button');
  await phone.advanceTime(scenario.holdMs);
  sos?.handleTouchUp('button');
  const callDeadline = phone.getMonotonicTime() + 30 * MINUTE_MS;
  for (const { delayMs, action } of scenario.steps) {
    await phone.advanceTime(delayMs);
    await performAction(run, action);
  }

  await phone.clearFaults();
  await phone.set(HEALTHY_STATE);
  await phone.advanceTime(RECOVERY_TIME_MS);
  const untextedPhones = mayExpire(scenario) ? [] : listUntextedPhones(run);

  // Opening the app resumes an event whose final write was lost.
  await phone.openApp();
  await phone.advanceTime(HOUR_MS);
  const log = phone.log();
  const entriesAfterStop = log
    .slice(observations.logLengthAtStop)
    .filter(entry => entry.kind !== 'text' || getMessageKind(entry) !== 'all_clear');
  const lateCalls = phone.getCalls().filter(call => call.monotonicTime > callDeadline);
  return [
    ...untextedPhones.map(to => `no alert to ${to}`),
    ...listExcessRepeats(run).map(({ to }) => `too many repeats to ${to}`),
    ...(scenario.holdMs < HOLD_MS ? log : []).map(({ kind }) => `${kind} after a cancelled hold`),
    ...entriesAfterStop.map(({ kind }) => `${kind} after "I am safe"`),
    ...lateCalls.map(({ to }) => `call to ${to} after 30 minutes`),
    ...observations.overstatements,
    ...(hasEnded(phone) ? [] : ['the SOS did not end']),
  ];
}
