import { performance } from 'node:perf_hooks';

// React's development build captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// The preset's `performance.now` is a `jest.fn`, which would retain each of React's calls to it.
globalThis.performance.now = () => performance.now();
