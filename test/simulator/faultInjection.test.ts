import { ANNA, DAVID } from '../../dev/presets/people';
import { observePromise, startBarePhone } from './startBarePhone';

test('a hang affects only the calls with matching arguments', async () => {
  const { phone, device } = await startBarePhone();
  await phone.injectFault({ effect: 'hang', method: 'sms.send', args: [ANNA.phone] });

  const handleAnnaResult = observePromise(device.sms.send(ANNA.phone, 'Hello', null));
  const handleDavidResult = observePromise(device.sms.send(DAVID.phone, 'Hello', null));
  await phone.advanceTime(0);

  expect(handleAnnaResult).not.toHaveBeenCalled();
  expect(handleDavidResult).toHaveBeenCalledWith({ outcome: 'sent' });
});

test('callNumber and callCount select a range of calls', async () => {
  const { phone, device } = await startBarePhone();
  await phone.injectFault({
    effect: 'reject',
    method: 'storage.setMany',
    callNumber: 2,
    callCount: 2,
  });

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => device.storage.setMany({})));

  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
});

test('a throw is synchronous', async () => {
  const { phone, device } = await startBarePhone();
  await phone.injectFault({ effect: 'throw', method: 'location.getFix' });

  expect(() => device.location.getFix(0)).toThrow('injected exception in location.getFix');
});

test.each([
  ['killBefore', ['first']],
  ['killAfter', ['first', 'second']],
] as const)('%s the second call stores %j', async (effect, expectedKeys) => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });
  await phone.injectFault({ effect, callNumber: 2 });

  ['first', 'second', 'third'].forEach(key => device.storage.setMany({ [key]: '' }));

  expect(Object.keys(phone.getState().storage)).toEqual(expectedKeys);
});

test('a process can be killed at its first call', async () => {
  const { phone } = await startBarePhone();
  await phone.kill();
  await phone.injectFault({ effect: 'killBefore' });

  await phone.openApp();

  expect(phone.isProcessRunning()).toBe(false);
});
