/* eslint-disable no-console -- This file restricts what the console writes to logcat. */

const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

/** Omits the message, which can contain a phone number, a position or medical data. */
function formatRedactedError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `Non-error value of type ${typeof error}`;
  }
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return [error.name, ...lines.filter(line => STACK_FRAME_PATTERN.test(line))].join('\n');
}

/**
 * Keeps the process alive after an uncaught error, because a crash ends a running SOS and can cost
 * the Home role. Also redacts the console, to which React and libraries write whole errors.
 */
export function installReleaseErrorHandler(): void {
  const writeWarning = console.warn;

  function logRedactedError(error: unknown): void {
    writeWarning(formatRedactedError(error));
  }

  ErrorUtils.setGlobalHandler(logRedactedError);
  console.error = logRedactedError;
  for (const level of ['debug', 'info', 'log', 'warn'] as const) {
    console[level] = () => undefined;
  }
}
