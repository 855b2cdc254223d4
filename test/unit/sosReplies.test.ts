import { isAcknowledgement } from '../../src/services/sos/replies';

test.each([
  'OK',
  ' ok ',
  'Ok!',
  'O.K.',
  'o k',
  'okay',
  'Okey',
  'okk',
  'K',
  '"OK"',
  'ＯＫ',
  '\u200eOK',
  'ОК',
  '👍',
  '👍🏽',
  'Ok👍',
  'Ok, on my way',
  'OK\nSent from my phone',
  'ok where are you?',
  '¡Vale!',
  'D’accord',
  'Va bene',
])('%p is an acknowledgement', body => {
  expect(isAcknowledgement(body)).toBe(true);
});

test.each([
  '',
  'ok?',
  'OK ??',
  'okay?',
  '¿ok?',
  'Are you ok',
  'not ok',
  'Okafor here',
  'Oklahoma',
  'Valerie',
  'Kate',
  'WHERE',
  "I'm driving right now",
])('%p is not an acknowledgement', body => {
  expect(isAcknowledgement(body)).toBe(false);
});
