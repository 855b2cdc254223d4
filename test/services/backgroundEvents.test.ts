import { FIRST_SIM } from '../../dev/phone/PhoneConfig';
import { ANNA } from '../../dev/presets/people';
import { MINUTE_MS } from '../../src/constants/time';
import { createAlarmScheduler } from '../../src/services/alarmScheduler';
import { updateSettings } from '../../src/services/settingsUpdates';
import { startPhone } from '../support/startPhone';

describe('alarm scheduler', () => {
  async function startScheduler(delaysMs: number[]) {
    const phone = await startPhone();
    const startTime = phone.getTime();
    const scheduler = createAlarmScheduler(phone.getServices());
    const runDueWork = jest.fn().mockResolvedValue(undefined);
    for (const dueTime of delaysMs.map(delayMs => startTime + delayMs)) {
      scheduler.register({
        getNextDueTime: () => (dueTime > phone.getTime() ? dueTime : null),
        runDueWork,
      });
    }
    scheduler.start();
    return { phone, runDueWork };
  }

  test('sets the alarm for the earliest task', async () => {
    const { phone } = await startScheduler([5 * MINUTE_MS, MINUTE_MS]);
    expect(phone.getAlarmTime()).toBe(phone.getTime() + MINUTE_MS);
  });

  test('runs its tasks while a storage write hangs', async () => {
    const { phone, runDueWork } = await startScheduler([MINUTE_MS]);
    await phone.injectFault({ method: 'storage.setMany', effect: 'hang' });
    phone.getServices().store.apply(updateSettings({ palette: 'light' }));
    await phone.advanceTime(2 * MINUTE_MS);
    expect(runDueWork).toHaveBeenCalledTimes(1);
  });
});

describe('incoming SMS router', () => {
  test.each(['DE', 'AT', 'BR'])(
    'recognises a foreign sender without "+" on a %s SIM',
    async region => {
      const phone = await startPhone({ state: { region, simCards: [{ ...FIRST_SIM, region }] } });
      await phone.receiveText(ANNA.phone.slice(1), 'where');
      await phone.advanceTime(MINUTE_MS);
      expect(phone.log()).toMatchObject([{ to: ANNA.phone }]);
    },
  );
});
