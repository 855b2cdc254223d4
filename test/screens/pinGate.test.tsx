import { act, screen } from '@testing-library/react-native';
import { ANNA } from '../../dev/presets/people';
import { NO_PIN_SETTINGS, SAMPLE_PIN } from '../../dev/presets/samplePin';
import { SETUP_IDLE_TIMEOUT_MS } from '../../src/constants/pin';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { ROUTES } from '../../src/screens/navigation/routes';
import { NO_PIN_SETUP } from '../support/phoneSetups';
import { renderApp, type RenderedPhone } from '../support/renderApp';
import { fillFields } from '../support/screenQueries';

/** Listed explicitly, so that a new route fails this test unless it requires the PIN. */
const PUBLIC_ROUTE_PARAMS = {
  ContactAction: { contactId: ANNA.id },
  Home: undefined,
  MedicalId: undefined,
  MoreApps: undefined,
  SafetyCheck: undefined,
  SendLocation: undefined,
  SendLocationNumber: undefined,
  SendLocationPreview: { phone: ANNA.phone },
  SettingsGuide: { guideName: 'camera' },
  SharingStatus: undefined,
  SosStatus: undefined,
  SwitchHome: undefined,
};

const SETUP_ROUTE_NAMES = Object.keys(ROUTES).filter(
  // First run ends before a PIN can be set.
  name => !(name in PUBLIC_ROUTE_PARAMS) && name !== 'FirstRun',
);

async function openRoute(name: string, params?: object): Promise<void> {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  await act(async () => navigation.navigate(name, params));
}

function isPromptShown(): boolean {
  return screen.queryByText('Enter the PIN') !== null;
}

test.each(SETUP_ROUTE_NAMES)('%s requires the PIN', async name => {
  await renderApp();
  await openRoute(name);
  expect(isPromptShown()).toBe(true);
  expect(screen.UNSAFE_queryByType(ROUTES[name].getComponent())).toBeNull();
});

test.each(Object.entries(PUBLIC_ROUTE_PARAMS))('%s opens without the PIN', async (name, params) => {
  await renderApp({ state: { permissions: { camera: false } } });
  await openRoute(name, params);
  expect(isPromptShown()).toBe(false);
  expect(screen.UNSAFE_queryByType(ROUTES[name].getComponent())).not.toBeNull();
});

test('locks again on reaching Home', async () => {
  const phone = await renderApp();
  await openRoute('PinSettings');
  await phone.enterPin(SAMPLE_PIN);
  expect(isPromptShown()).toBe(false);
  await phone.pressBack();
  await openRoute('PinSettings');
  expect(isPromptShown()).toBe(true);
});

test("keeps a form's draft through an idle relock", async () => {
  const phone = await renderApp();
  await openRoute('ContactEditor', {});
  await phone.enterPin(SAMPLE_PIN);
  fillFields({ Name: 'Rosa' });
  await phone.advanceTime(SETUP_IDLE_TIMEOUT_MS);
  expect(screen.queryByDisplayValue('Rosa')).toBeNull();
  await phone.enterPin(SAMPLE_PIN);
  expect(screen.getByDisplayValue('Rosa')).toBeVisible();
});

test("closes a setup screen's dialog on a relock", async () => {
  const phone = await renderApp();
  await openRoute('PinSettings');
  await phone.enterPin(SAMPLE_PIN);
  await phone.tapButtons('Remove PIN');
  await phone.advanceTime(SETUP_IDLE_TIMEOUT_MS);
  expect(screen.queryByText('Remove the PIN?')).toBeNull();
  expect(phone.getStoredData().settings.pinHash).not.toBeNull();
});

test('removes the PIN after a confirmation', async () => {
  const phone = await renderApp();
  await openRoute('PinSettings');
  await phone.enterPin(SAMPLE_PIN);
  await phone.tapButtons('Remove PIN', 'Remove');
  expect(phone.getStoredData().settings).toMatchObject(NO_PIN_SETTINGS);
});

describe('choosing a PIN', () => {
  async function openPinEditor(): Promise<RenderedPhone> {
    const phone = await renderApp(NO_PIN_SETUP);
    await openRoute('PinEditor');
    return phone;
  }

  test('sets it once it is repeated', async () => {
    const phone = await openPinEditor();
    await phone.enterPin('112233');
    await phone.enterPin('112233');
    await phone.tapButtons('OK');
    await openRoute('PinSettings');
    await phone.enterPin('112233');
    expect(screen.getByText('A PIN is set')).toBeVisible();
  });

  test('sets nothing when the repeat differs', async () => {
    const phone = await openPinEditor();
    await phone.enterPin('1122');
    await phone.enterPin('1123');
    expect(screen.getByText('The two PINs were different. Start again.')).toBeVisible();
    expect(phone.getStoredData().settings.pinHash).toBeNull();
  });

  test('refuses three digits with the reason', async () => {
    const phone = await openPinEditor();
    await phone.enterPin('123');
    expect(screen.getByText('A PIN has 4 to 6 digits.')).toBeVisible();
  });
});
