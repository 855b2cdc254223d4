import { SAMPLE_PIN } from '../../dev/presets/samplePin';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { startPhone, type TestPhone } from '../support/startPhone';

async function verifyPin(phone: TestPhone, pin: string): Promise<boolean> {
  const result = phone.getServices().pin.verifyPin(pin);
  await phone.advanceTime(0);
  return result;
}

async function setPin(phone: TestPhone, pin: string): Promise<void> {
  const result = phone.getServices().pin.setPin(pin);
  await phone.advanceTime(0);
  return result;
}

async function failAttempts(phone: TestPhone, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await verifyPin(phone, '0000');
  }
}

async function startUnlockedPhone() {
  const phone = await startPhone();
  await verifyPin(phone, SAMPLE_PIN);
  const { setupSession } = phone.getServices();
  return { phone, setupSession, isUnlocked: () => setupSession.getState().isActive };
}

describe('hash', () => {
  test.each([24, 36])('accepts only the new PIN on API %i', async apiLevel => {
    const phone = await startPhone({ state: { apiLevel } });
    await setPin(phone, '007007');
    expect(await verifyPin(phone, SAMPLE_PIN)).toBe(false);
    expect(await verifyPin(phone, '7007')).toBe(false);
    expect(await verifyPin(phone, '007007')).toBe(true);
  });

  test('stores a different hash each time the same PIN is set', async () => {
    const phone = await startPhone();
    const previousHash = phone.getStoredData().settings.pinHash;
    await setPin(phone, SAMPLE_PIN);
    expect(phone.getStoredData().settings.pinHash).not.toBe(previousHash);
  });

  test('never stores the PIN itself', async () => {
    const phone = await startPhone();
    await setPin(phone, '918273');
    expect(JSON.stringify(phone.getState().storage)).not.toContain('918273');
  });
});

describe('lockout', () => {
  const interruptions: [string, (phone: TestPhone) => Promise<unknown>][] = [
    ['no interruption', phone => phone.advanceTime(0)],
    ['a kill', phone => phone.kill()],
    ['a reboot', phone => phone.reboot()],
    ['a clock set forward', phone => phone.setTime(phone.getTime() + DAY_MS)],
    ['a clock set back', phone => phone.setTime(phone.getTime() - DAY_MS)],
  ];

  test.each(interruptions)('rejects the correct PIN right after %s', async (_name, interrupt) => {
    const phone = await startPhone();
    await failAttempts(phone, 5);
    await interrupt(phone);
    await phone.openApp();
    expect(await verifyPin(phone, SAMPLE_PIN)).toBe(false);
  });

  test.each(interruptions)('has ended 60 s after %s', async (_name, interrupt) => {
    const phone = await startPhone();
    await failAttempts(phone, 5);
    await interrupt(phone);
    await phone.openApp();
    await phone.advanceTime(MINUTE_MS);
    expect(await verifyPin(phone, SAMPLE_PIN)).toBe(true);
  });

  test('still applies after 59.999 s', async () => {
    const phone = await startPhone();
    await failAttempts(phone, 5);
    await phone.advanceTime(MINUTE_MS - 1);
    expect(await verifyPin(phone, SAMPLE_PIN)).toBe(false);
  });

  test('does not start when the fifth attempt is correct', async () => {
    const phone = await startPhone();
    await failAttempts(phone, 4);
    await verifyPin(phone, SAMPLE_PIN);
    expect(await verifyPin(phone, SAMPLE_PIN)).toBe(true);
  });

  test('counts an attempt that is killed during verification', async () => {
    const phone = await startPhone();
    await phone.injectFault({ method: 'keyDerivation.deriveKey', effect: 'killAfter' });
    phone.getServices().pin.verifyPin('0000');
    await phone.advanceTime(0);
    expect(phone.getStoredData().pinLockout.failedAttemptCount).toBe(1);
  });
});

describe('setup session', () => {
  test('ends 2 minutes after the last activity', async () => {
    const { phone, setupSession, isUnlocked } = await startUnlockedPhone();
    await phone.advanceTime(MINUTE_MS);
    setupSession.recordActivity();
    await phone.advanceTime(2 * MINUTE_MS - 1);
    expect(isUnlocked()).toBe(true);
    await phone.advanceTime(1);
    expect(isUnlocked()).toBe(false);
  });

  test('ends when a PIN is set', async () => {
    const { phone, isUnlocked } = await startUnlockedPhone();
    await setPin(phone, '4321');
    expect(isUnlocked()).toBe(false);
  });

  test('ends when the app leaves the foreground', async () => {
    const { phone, isUnlocked } = await startUnlockedPhone();
    await phone.receiveCall('+12025550101');
    expect(isUnlocked()).toBe(false);
  });

  test('lasts through a long visit to a picker that the app opened', async () => {
    const { phone, setupSession, isUnlocked } = await startUnlockedPhone();
    setupSession.runWithSystemUi(() => phone.getDevice().photos.pickFromGallery());
    await phone.advanceTime(5 * MINUTE_MS);
    await phone.pressBack();
    expect(isUnlocked()).toBe(true);
  });
});
