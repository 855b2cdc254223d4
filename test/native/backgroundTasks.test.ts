import { createBackgroundTasks } from '../../src/native/backgroundTasks';
import NativeBackground from '../../src/native/specs/NativeBackground';

jest.mock('../../src/native/specs/NativeBackground', () => ({ startJobTask: jest.fn() }));

const ALARM_TASK = { type: 'wake', reason: 'alarm' };

let tasks;

beforeEach(() => {
  jest.clearAllMocks();
  tasks = createBackgroundTasks();
});

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
  return deferred;
}

function isSettled(promise) {
  const nextTurn = new Promise(resolve => setTimeout(resolve, 0, false));
  return Promise.race([promise.then(() => true), nextTurn]);
}

test('requests the service and then calls the job, synchronously', () => {
  const job = jest.fn(async () => NativeBackground.startJobTask.mock.lastCall[1]);
  const result = tasks.runner.runForegroundJob('sos', job);
  expect(job).toHaveBeenCalledTimes(1);
  return expect(result).resolves.toBe('sos');
});

test('each of two overlapping jobs holds its own task until it settles', async () => {
  const jobs = [createDeferred(), createDeferred()];
  jobs.forEach(job => tasks.runner.runForegroundJob('location', () => job.promise));
  const jobTasks = NativeBackground.startJobTask.mock.calls.map(([jobId]) =>
    tasks.runTask({ type: 'job', jobId }),
  );
  jobs[1].resolve();
  expect(await Promise.all(jobTasks.map(isSettled))).toEqual([false, true]);
});

test('a failed job rejects for its caller and still finishes its task', async () => {
  const result = tasks.runner.runForegroundJob('sos', () => Promise.reject(new Error('failed')));
  const task = tasks.runTask({
    type: 'job',
    jobId: NativeBackground.startJobTask.mock.lastCall[0],
  });
  await expect(result).rejects.toThrow('failed');
  expect(await isSettled(task)).toBe(true);
});

test('finishes a redelivered task whose job died with the process', async () => {
  expect(await isSettled(tasks.runTask({ type: 'job', jobId: 99 }))).toBe(true);
});

test('a wake task outlasts a handler that throws, until the others settle', async () => {
  const work = createDeferred();
  tasks.runner.onWake(() => {
    throw new Error('failed');
  });
  tasks.runner.onWake(() => work.promise);
  const task = tasks.runTask(ALARM_TASK);
  expect(await isSettled(task)).toBe(false);
  work.resolve();
  expect(await isSettled(task)).toBe(true);
});

test('passes the wake reason to a handler until it unsubscribes', async () => {
  const handler = jest.fn();
  const unsubscribe = tasks.runner.onWake(handler);
  await tasks.runTask({ type: 'wake', reason: 'boot' });
  unsubscribe();
  await tasks.runTask(ALARM_TASK);
  expect(handler.mock.calls).toEqual([['boot']]);
});

test.each([
  [0, 0],
  [undefined, null],
])('delivers an SMS with subscriptionId %s as %s', async (subscriptionId, expected) => {
  const handler = jest.fn();
  tasks.onIncomingSms(handler);
  await tasks.runTask({ type: 'sms', from: '2025550101', body: 'where', subscriptionId });
  expect(handler).toHaveBeenCalledWith({
    from: '2025550101',
    body: 'where',
    subscriptionId: expected,
  });
});
