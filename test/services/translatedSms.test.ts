import { LANGUAGES } from '../../src/constants/languages';
import { MAX_SOS_RECIPIENTS, MAX_SOS_TEMPLATE_LENGTH } from '../../src/constants/limits';
import {
  buildAutomaticMessage,
  buildManualMessage,
  MANUAL_NOTES,
} from '../../src/services/sharing/locationMessages';
import { buildMessageBody, type MessageContent } from '../../src/services/sos/messageBodies';
import { buildMapLink } from '../../src/utils/mapLink';
import { countSmsParts } from '../../src/utils/smsParts';
import { startPhone, type TestPhone } from '../support/startPhone';

const ANDROID_PARTS_PER_MINUTE = 30;

const LONGEST_POSITION = { lat: -17.53733, lng: -149.56649, accuracyM: 2000, measuredAt: 0 };
const FIXES = [false, true].map(lastKnown => ({ ...LONGEST_POSITION, lastKnown }));

/** A character outside GSM-7 lowers the capacity of a part from 153 to 67. */
const LONGEST_TEMPLATE = 'ã'.repeat(MAX_SOS_TEMPLATE_LENGTH);

describe.each(LANGUAGES)('SMS bodies in %s', language => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await startPhone({ data: { settings: { language } }, state: { batteryPercent: 100 } });
  });

  function buildSosBody(content: Partial<MessageContent>): string {
    return buildMessageBody(phone.getServices().i18n.t, phone.getDevice().clock, {
      kind: 'alert',
      isTest: false,
      template: '',
      fix: null,
      ...content,
    });
  }

  function listSharingBodies(fix: MessageContent['fix']): string[] {
    const services = phone.getServices();
    return [
      ...MANUAL_NOTES.map(note => buildManualMessage(services, note, fix)),
      buildAutomaticMessage(services, 'request', fix),
      buildAutomaticMessage(services, 'low_battery', fix),
    ];
  }

  test('each link is followed by a space or nothing', () => {
    const bodies = FIXES.flatMap(fix => [buildSosBody({ fix }), ...listSharingBodies(fix)]);

    for (const body of bodies) {
      expect(body.split(' ')).toContain(buildMapLink(LONGEST_POSITION));
    }
  });

  test('each location sharing body fits one part', () => {
    const bodies = [...FIXES, null].flatMap(listSharingBodies);

    expect(bodies.filter(body => countSmsParts(body) > 1)).toEqual([]);
  });

  test('each SOS body without a position fits one part', () => {
    const bodies = (['preliminary', 'alert', 'all_clear'] as const).flatMap(kind =>
      [false, true].map(isTest => buildSosBody({ kind, isTest })),
    );

    expect(bodies.filter(body => countSmsParts(body) > 1)).toEqual([]);
  });

  test('an alert with a position fits one part, or two with the "±" of English', () => {
    const expectedPartCount = language === 'en' ? 2 : 1;

    for (const fix of FIXES) {
      expect(countSmsParts(buildSosBody({ fix }))).toBe(expectedPartCount);
    }
  });

  test.each([
    ['an SOS', false, ['preliminary', 'alert', 'all_clear']],
    ['a test SOS', true, ['preliminary', 'alert']],
  ] as const)('the longest bodies of %s stay within the rate limit', (_name, isTest, kinds) => {
    for (const fix of FIXES) {
      const partCount = kinds
        .map(kind => countSmsParts(buildSosBody({ kind, isTest, fix, template: LONGEST_TEMPLATE })))
        .reduce((sum, count) => sum + count);

      expect(partCount * MAX_SOS_RECIPIENTS).toBeLessThanOrEqual(ANDROID_PARTS_PER_MINUTE);
    }
  });
});
