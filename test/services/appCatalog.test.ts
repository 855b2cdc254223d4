import { createApp, createAppSlots, SAMPLE_APPS } from '../../dev/presets/apps';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { startPhone, type TestPhone } from '../support/startPhone';

const [RADIO] = createAppSlots('home', [createApp('Radio')]);
const APPS_WITHOUT_RADIO = SAMPLE_APPS.filter(app => app.packageName !== RADIO.packageName);

async function startCatalog(setup?: PhoneSetup) {
  const phone = await startPhone(setup);
  const catalog = phone.getServices().appCatalog;
  catalog.start();
  await phone.advanceTime(0);
  return { phone, catalog };
}

function getScanCount(phone: TestPhone): number {
  return phone.getDeviceCallCount('launcher.listApps');
}

describe('scanning', () => {
  test('does not happen until a screen starts the catalog', async () => {
    const phone = await startPhone();
    await phone.set({ apps: APPS_WITHOUT_RADIO });
    expect(getScanCount(phone)).toBe(0);
  });

  test("does not delay the dock's icons", async () => {
    const phone = await startPhone();
    await phone.injectFault({ method: 'launcher.listApps', effect: 'hang' });
    const catalog = phone.getServices().appCatalog;
    catalog.start();
    await phone.advanceTime(0);
    expect(catalog.getState().appsByPackage.get(RADIO.packageName)).toMatchObject([
      { iconUri: expect.any(String) },
    ]);
  });

  test('is not repeated on a return Home', async () => {
    const { phone, catalog } = await startCatalog();
    await catalog.launchApp(RADIO);
    await phone.pressHome();
    catalog.start();
    expect(getScanCount(phone)).toBe(1);
  });

  test('follows an install', async () => {
    const { phone, catalog } = await startCatalog({ state: { apps: APPS_WITHOUT_RADIO } });
    await phone.set({ apps: SAMPLE_APPS });
    expect(catalog.getState().apps.map(app => app.label)).toContain('Radio');
  });

  test('follows a change of the phone language', async () => {
    const { phone } = await startCatalog();
    await phone.set({ locale: 'de-DE' });
    expect(getScanCount(phone)).toBe(2);
  });

  test('happens once for any number of changes in the background', async () => {
    const { phone } = await startCatalog();
    await phone.turnScreenOff();
    await phone.set({ apps: APPS_WITHOUT_RADIO });
    await phone.set({ apps: SAMPLE_APPS });
    await phone.openApp();
    expect(getScanCount(phone)).toBe(2);
  });

  test('happens once more for any number of requests during a scan', async () => {
    const { phone, catalog } = await startCatalog();
    const initialCount = getScanCount(phone);
    await Promise.all([catalog.rescan(), catalog.rescan(), catalog.rescan(), catalog.rescan()]);
    expect(getScanCount(phone) - initialCount).toBe(2);
  });

  test('keeps the previous list when it fails', async () => {
    const { phone, catalog } = await startCatalog();
    await phone.set({ isAppScanFailing: true, apps: SAMPLE_APPS });
    expect(catalog.getState().scanStatus).toBe('failed');
    expect(catalog.getState().apps).toHaveLength(SAMPLE_APPS.length);
  });

  test('is retried on resume after a failure', async () => {
    const { phone, catalog } = await startCatalog({ state: { isAppScanFailing: true } });
    await phone.turnScreenOff();
    await phone.set({ isAppScanFailing: false });
    await phone.openApp();
    expect(catalog.getState().scanStatus).toBe('succeeded');
  });
});

describe('uninstalledPackages', () => {
  test('gains the package of a slot when it is uninstalled', async () => {
    const { phone, catalog } = await startCatalog();
    await phone.set({ apps: APPS_WITHOUT_RADIO });
    expect(catalog.getState().uninstalledPackages).toEqual([RADIO.packageName]);
  });

  test('loses a package that is installed again', async () => {
    const { phone, catalog } = await startCatalog({ state: { apps: APPS_WITHOUT_RADIO } });
    await phone.set({ apps: SAMPLE_APPS });
    expect(catalog.getState().uninstalledPackages).toEqual([]);
  });

  test('gains the package of a restored slot that this phone lacks', async () => {
    const { phone, catalog } = await startCatalog();
    const appSlots = createAppSlots('page', [createApp('Chess')]);
    await phone.getServices().store.commit(() => ({ appSlots }));
    await phone.advanceTime(0);
    expect(catalog.getState().uninstalledPackages).toEqual(['com.example.chess']);
  });

  test('excludes a package that is only unavailable', async () => {
    const { catalog } = await startCatalog({ state: { unavailablePackages: [RADIO.packageName] } });
    expect(catalog.getState().uninstalledPackages).toEqual([]);
  });

  test('stays empty when the whole scan fails', async () => {
    const { catalog } = await startCatalog({ state: { isAppScanFailing: true } });
    expect(catalog.getState().uninstalledPackages).toEqual([]);
  });

  test('excludes a package whose state cannot be read', async () => {
    const { phone, catalog } = await startCatalog();
    await phone.injectFault({ method: 'launcher.getPackageState', effect: 'reject' });
    await phone.set({ apps: APPS_WITHOUT_RADIO });
    expect(catalog.getState().uninstalledPackages).toEqual([]);
  });
});

describe('launchApp', () => {
  test.each([
    ['launched', {}],
    ['unavailable', { unavailablePackages: [RADIO.packageName] }],
    ['uninstalled', { apps: APPS_WITHOUT_RADIO }],
  ])('resolves %s', async (expectedOutcome, state) => {
    const { catalog } = await startCatalog({ state });
    expect(await catalog.launchApp(RADIO)).toBe(expectedOutcome);
  });

  test('resolves failed when the native call rejects', async () => {
    const { phone, catalog } = await startCatalog();
    await phone.injectFault({ method: 'launcher.launchApp', effect: 'reject' });
    expect(await catalog.launchApp(RADIO)).toBe('failed');
  });
});
