import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { clickButton } from '../support/accessibilityClick';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';
import { startPhone } from '../support/startPhone';

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

/** Makes the dock throw while it renders, and then repairs the data. */
async function crashScreens(phone): Promise<void> {
  const { store } = phone.getServices();
  const { appSlots } = store.getData();
  store.getData().appSlots = null;
  await act(async () => store.setState({ ...store.getState() }));
  store.getData().appSlots = appSlots;
}

test('after a render error, SOS still sends and shows its status', async () => {
  const phone = await renderApp({ state: { isReduceMotionEnabled: true } });
  await crashScreens(phone);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

  await clickButton(phone, /^SOS,/);
  await phone.advanceTime(5000);

  expect(screen.getByText('3 of 3 messages sent')).toBeVisible();
});

test('after a render error, "Start again" leads to Home', async () => {
  const phone = await renderApp();
  await crashScreens(phone);
  await clickButton(phone, 'Start again');
  expect(getButton('More Apps')).toBeVisible();
});

test('after a render error, Medical ID still opens', async () => {
  const phone = await renderApp();
  await crashScreens(phone);
  await clickButton(phone, 'Medical ID');
  expect(screen.getByText(/Penicillin/)).toBeVisible();
});

describe('when the services fail to start', () => {
  async function renderFailedApp(phone): Promise<void> {
    const services = Promise.reject(new Error('createServices failed'));
    render(<App device={phone.getDevice()} services={services} />);
    await act(() => phone.advanceTime(0));
  }

  test("a button opens the dialer with the region's emergency number", async () => {
    const phone = await startPhone();
    await renderFailedApp(phone);
    fireEvent.press(getButton('Call 911'));
    expect(phone.getSurface()).toEqual({ kind: 'dialer', number: '911' });
  });

  test('the button offers 112 if the region cannot be read', async () => {
    const phone = await startPhone();
    await phone.injectFault({ method: 'system.getStatus', effect: 'throw' });
    await renderFailedApp(phone);
    expect(getButton('Call 112')).toBeVisible();
  });
});
