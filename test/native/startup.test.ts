import { readFileSync } from 'node:fs';
import { ANNA } from '../../dev/presets/people';
import { startPhone } from '../support/startPhone';
import { createEventEmitter } from './eventEmitter';

function readKotlinString(fileName, pattern) {
  return readFileSync(`android/app/src/main/java/app/porchlight/${fileName}`, 'utf8').match(
    pattern,
  )[1];
}

const TASK_KEY = readKotlinString('background/BackgroundTask.kt', /TASK_KEY = "(\w+)"/);
const COMPONENT_NAME = readKotlinString('MainActivity.kt', /getMainComponentName.* = "(\w+)"/);
const REQUEST_TASK = { type: 'sms', from: ANNA.phone, body: 'where' };

function createNativeModules() {
  const onFix = createEventEmitter();
  const fix = { lat: 48.137154, lng: 11.576124, accuracyM: 8, ageMs: 0 };
  return {
    PorchlightBackground: { setAlarm: jest.fn(), startJobTask: jest.fn() },
    PorchlightClock: {
      getBootCount: () => 1,
      getElapsedRealtimeMs: () => 60_000,
      getUtcOffsetMs: () => 0,
      startTimer: jest.fn(),
      cancelTimer: jest.fn(),
      onTimer: createEventEmitter(),
    },
    PorchlightDialer: { getCallState: () => 0, onCallStateChange: createEventEmitter() },
    PorchlightFeedback: { speak: jest.fn(), stopSpeaking: jest.fn() },
    PorchlightLauncher: { onAppsChange: createEventEmitter(), onHomeIntent: createEventEmitter() },
    PorchlightLocation: {
      getAccessLevel: async () => 'precise',
      startUpdates: requestId => Promise.resolve().then(() => onFix.emit({ requestId, fix })),
      stopUpdates: jest.fn(),
      onFix,
    },
    PorchlightNotifications: {
      setLabels: jest.fn(),
      setSharingNotice: jest.fn(),
      setLockScreenMedicalId: jest.fn(),
      isSharingNoticeAllowed: async () => true,
    },
    PorchlightPhotos: { getDirectoryUri: () => 'file:///photos', listFileNames: async () => [] },
    PorchlightSms: {
      send: jest.fn(async () => ({ partCount: 1, resultCodes: [-1] })),
      setIncomingFilter: jest.fn(),
    },
    PorchlightSystem: {
      getStatus: async () => ({ locale: 'en-US', simCountry: 'us' }),
      onStatusChange: createEventEmitter(),
    },
    PorchlightWindow: { setKeepAwake: jest.fn() },
  };
}

/** Evaluates index.js in a new module registry, with the sample household in storage. */
async function startProcess() {
  const { storage } = (await startPhone({ preset: 'sample' })).getDevice();
  const nativeModules = createNativeModules();
  const loadScreens = jest.fn(() => ({ App: 'App' }));
  const loadCamera = jest.fn(() => ({}));

  jest.resetModules();
  jest.doMock('../../src/App', loadScreens);
  jest.doMock('react-native-vision-camera', loadCamera);
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => storage,
  }));
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  jest.doMock('react-native-contacts', () => ({}));
  jest.doMock('react-native-device-info', () => ({}));
  const {
    AppRegistry,
    PermissionsAndroid,
    Platform,
    TurboModuleRegistry,
  } = require('react-native');
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name =>
      name.startsWith('Porchlight') ? (nativeModules[name] ?? {}) : getEnforcing(name),
    );
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const providers = {};
  for (const methodName of ['registerComponent', 'registerHeadlessTask']) {
    jest
      .spyOn(AppRegistry, methodName)
      .mockImplementation((key, provider) => (providers[key] = provider));
  }

  require('../../index');
  return { nativeModules, loadScreens, loadCamera, providers, runTask: providers[TASK_KEY]() };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.dontMock('../../src/services/createServices');
  jest.dontMock('../../src/native/errorHandler');
});

test('a trusted request that starts the process is answered before its task ends', async () => {
  const { nativeModules, runTask } = await startProcess();
  await runTask(REQUEST_TASK);
  expect(nativeModules.PorchlightSms.send.mock.calls).toEqual([
    [ANNA.phone, expect.stringContaining('query=48.13715,11.57612'), null, 30_000],
  ]);
});

test('a background task loads neither the screens nor the camera library', async () => {
  const { loadScreens, loadCamera, runTask } = await startProcess();
  await runTask(REQUEST_TASK);
  expect(loadScreens).not.toHaveBeenCalled();
  expect(loadCamera).not.toHaveBeenCalled();
});

test('every activity receives the same device and services', async () => {
  const { providers } = await startProcess();
  const renderRoot = () => providers[COMPONENT_NAME]()();
  const [firstApp, secondApp] = [renderRoot(), renderRoot()];
  expect(secondApp.props.services).toBe(firstApp.props.services);
  expect((await firstApp.props.services).device).toBe(secondApp.props.device);
});

test('a task reports a start-up failure and still resolves', async () => {
  const error = new Error('createServices failed');
  jest.doMock('../../src/services/createServices', () => ({
    createServices: () => Promise.reject(error),
  }));
  jest.spyOn(ErrorUtils, 'reportError').mockImplementation(() => {});
  const { runTask } = await startProcess();
  await runTask(REQUEST_TASK);
  expect(ErrorUtils.reportError).toHaveBeenCalledWith(error);
});

test.each([
  [true, 0],
  [false, 1],
])('with __DEV__ %s, installs the release error handler %d times', async (isDev, callCount) => {
  const installReleaseErrorHandler = jest.fn();
  jest.doMock('../../src/native/errorHandler', () => ({ installReleaseErrorHandler }));
  jest.replaceProperty(global, '__DEV__', isDev);
  await startProcess();
  expect(installReleaseErrorHandler).toHaveBeenCalledTimes(callCount);
});
