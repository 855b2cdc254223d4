import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { ANNA } from '../../dev/presets/people';
import { listSentTexts, startSos } from '../support/sosHold';
import { startPhone } from '../support/startPhone';

const FIX = { lat: 48.137154, lng: -11.576124, accuracyM: 12, afterMs: 1000 };
const LINK = 'https://www.google.com/maps/search/?api=1&query=48.13715,-11.57612';
const PHONE_STATE = { fix: FIX, batteryPercent: 80 };

const GERMAN_CASES: { source: string; setup: PhoneSetup; speechLocale: string }[] = [
  {
    source: 'the locale of the phone',
    setup: { state: { ...PHONE_STATE, locale: 'de-AT' } },
    speechLocale: 'de-AT',
  },
  {
    source: 'the setting, on a French phone',
    setup: { state: { ...PHONE_STATE, locale: 'fr-FR' }, data: { settings: { language: 'de' } } },
    speechLocale: 'de',
  },
];

describe.each(GERMAN_CASES)('German from $source', ({ setup, speechLocale }) => {
  test('applies to the SOS text', async () => {
    const phone = await startSos(setup);

    expect(phone.getTexts()[0].body).toBe(`Ich brauche HILFE. Standort: ${LINK} (+/-12 m, 14:25)`);
  });

  test('applies to a reply from a process with no screen', async () => {
    const phone = await startPhone(setup);
    await phone.kill();

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(5000);

    expect(phone.hasActivity()).toBe(false);
    expect(listSentTexts(phone).map(({ body }) => body)).toEqual([
      `Mein Standort: ${LINK} (+/-12 m, 14:25). Akku 80%.`,
    ]);
  });

  test('applies to speech', async () => {
    const phone = await startSos(setup);

    expect(phone.getSpeech()).toContainEqual({ text: 'SMS werden gesendet', locale: speechLocale });
  });

  test('applies to notifications', async () => {
    const phone = await startSos(setup);

    expect(phone.getNotifications().map(({ title }) => title)).toEqual([
      'SOS ruft Hilfe',
      'Standortfreigabe ist an',
    ]);
  });
});

test('an unsupported locale falls back to English', async () => {
  const phone = await startSos({ state: { ...PHONE_STATE, locale: 'pl-PL' } });

  expect(phone.getTexts()[0].body).toBe(`HELP needed. Location: ${LINK} (±12 m, 14:25)`);
});

test('a locale change renames the notification channels', async () => {
  const phone = await startPhone();

  await phone.set({ locale: 'pt-BR' });

  expect(phone.getState().notificationLabels).toMatchObject({ sharingChannel: 'Envio da posição' });
});
