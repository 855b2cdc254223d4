import type { LaunchableApp } from '../../src/device/LauncherRole';
import {
  findInstalledApp,
  groupByPackage,
  normalizeLabel,
  sortByLabel,
} from '../../src/services/apps/appList';

function createActivity(label: string, activityName = 'Main'): LaunchableApp {
  return { packageName: 'com.example.app', activityName, label, iconUri: null };
}

describe('sortByLabel', () => {
  const labels = ['Zoom', 'Öffi', 'andOTP', 'Ça va', 'Open Camera', 'Clock'];

  test.each([
    ['en-US', labels, ['andOTP', 'Ça va', 'Clock', 'Öffi', 'Open Camera', 'Zoom']],
    ['sv-SE', labels, ['andOTP', 'Ça va', 'Clock', 'Open Camera', 'Zoom', 'Öffi']],
    ['es-ES', ['Ñam', 'Oca', 'Nube'], ['Nube', 'Ñam', 'Oca']],
    ['en-US', ['Radio 10', 'Radio 4'], ['Radio 4', 'Radio 10']],
  ])('in %s, sorts %j', (locale, unsortedLabels, expectedLabels) => {
    const apps = unsortedLabels.map(label => createActivity(label));
    expect(sortByLabel(apps, locale).map(app => app.label)).toEqual(expectedLabels);
  });
});

describe('normalizeLabel', () => {
  test.each([
    ['\u00a0Zoom ', 'Zoom'],
    ['Open\nCamera', 'Open Camera'],
    [' ', 'com.example.app'],
  ])('turns %j into %j', (label, expectedLabel) => {
    expect(normalizeLabel(createActivity(label)).label).toBe(expectedLabel);
  });
});

describe('findInstalledApp', () => {
  const dialer = createActivity('Phone', 'Dialer');
  const contacts = createActivity('Contacts', 'People');
  const appsByPackage = groupByPackage([dialer, contacts]);

  test('distinguishes the activities of one package', () => {
    expect(findInstalledApp(appsByPackage, contacts)).toBe(contacts);
  });

  test('falls back to the first activity when the stored one was renamed', () => {
    expect(findInstalledApp(appsByPackage, createActivity('Phone', 'OldDialer'))).toBe(dialer);
  });
});
