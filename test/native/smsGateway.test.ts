import { createSmsGateway } from '../../src/native/smsGateway';
import NativeSms from '../../src/native/specs/NativeSms';

jest.mock('../../src/native/specs/NativeSms', () => ({ send: jest.fn() }));

function sendMessage() {
  return createSmsGateway(jest.fn()).send('+12025550101', 'HELP needed.', 2);
}

test('hands the message, the SIM and a 30 s timeout to Kotlin synchronously', () => {
  NativeSms.send.mockReturnValue(new Promise(() => {}));
  sendMessage();
  expect(NativeSms.send).toHaveBeenLastCalledWith('+12025550101', 'HELP needed.', 2, 30_000);
});

test.each([
  ['every part is accepted', [-1, -1, -1], { outcome: 'sent' }],
  ['one part has no result', [-1, -1], { outcome: 'unconfirmed' }],
  ['no part has a result', [], { outcome: 'unconfirmed' }],
  ['the second part has no service', [-1, 4], { outcome: 'failed', reason: 'no_signal' }],
  ['the radio is off', [2], { outcome: 'failed', reason: 'radio_off' }],
  ['the radio is unavailable', [9], { outcome: 'failed', reason: 'unknown' }],
  ['the modem is restarting', [100], { outcome: 'failed', reason: 'unknown' }],
  ['the modem finds no network', [135], { outcome: 'failed', reason: 'no_signal' }],
  ['the send limit is exceeded', [5], { outcome: 'failed', reason: 'rate_limited' }],
  ['there is no default SIM', [32], { outcome: 'failed', reason: 'no_sim' }],
  ['the result code is 0', [-1, -1, 0], { outcome: 'failed', reason: 'unknown' }],
])('reports the outcome of a 3-part message when %s', async (_name, resultCodes, expected) => {
  NativeSms.send.mockResolvedValue({ partCount: 3, resultCodes });
  expect(await sendMessage()).toEqual(expected);
});

test.each([
  ['SecurityException', 'permission_denied'],
  ['UnsupportedOperationException', 'unknown'],
])('resolves a failure when Android throws %s', async (code, reason) => {
  NativeSms.send.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await sendMessage()).toEqual({ outcome: 'failed', reason });
});
