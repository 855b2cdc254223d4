import { installReleaseErrorHandler } from '../../src/native/errorHandler';

const PHONE = '+12025550101';
const originalConsole = global.console;

let writeLog;
let globalHandler;

beforeEach(() => {
  writeLog = jest.fn();
  global.console = {
    debug: writeLog,
    error: writeLog,
    info: writeLog,
    log: writeLog,
    warn: writeLog,
  };
  jest
    .spyOn(ErrorUtils, 'setGlobalHandler')
    .mockImplementation(handler => (globalHandler = handler));
  installReleaseErrorHandler();
});

afterEach(() => {
  global.console = originalConsole;
});

test('logs the name and the stack frames of a fatal error, without its message', () => {
  const frame = '    at send (address at index.android.bundle:1:4711)';
  const error = new TypeError(`Cannot text ${PHONE}\n at 48.13715,11.57612 14:25:00`);
  error.stack = `TypeError: ${error.message}\n${frame}`;
  globalHandler(error, true);
  expect(writeLog.mock.calls).toEqual([[`TypeError\n${frame}`]]);
});

test('logs only the type of a thrown value that is not an Error', () => {
  globalHandler(PHONE, true);
  expect(writeLog.mock.calls).toEqual([['Non-error value of type string']]);
});

test.each(['debug', 'error', 'info', 'log', 'warn'])('console.%s omits its arguments', level => {
  console[level](new Error(PHONE), { phone: PHONE });
  expect(writeLog.mock.calls.flat().join()).not.toContain(PHONE);
});
