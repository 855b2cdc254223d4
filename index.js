import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { BACKGROUND_TASK_KEY } from './src/native/backgroundTasks';
import { createAndroidDevice } from './src/native/createAndroidDevice';
import { installReleaseErrorHandler } from './src/native/errorHandler';
import { createServices } from './src/services/createServices';

if (!__DEV__) {
  installReleaseErrorHandler();
}

const device = createAndroidDevice();
const services = createServices(device);

function loadRootComponent() {
  // Loaded only for an activity, so that a background task evaluates no screen code.
  const { App } = require('./src/App');
  return function Root() {
    return <App device={device} services={services} />;
  };
}

async function runHeadlessTask(task) {
  try {
    await services;
    await device.runBackgroundTask(task);
  } catch (error) {
    // React Native never finishes a rejected task, which would keep the wake lock held.
    ErrorUtils.reportError(error);
  }
}

AppRegistry.registerComponent(appName, loadRootComponent);
AppRegistry.registerHeadlessTask(BACKGROUND_TASK_KEY, () => runHeadlessTask);
