import { spawnSync } from 'node:child_process';

/** Returns the exit status and the combined output. Throws if `command` cannot be started. */
export function captureCommand(command, args) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw new Error(`Cannot run ${command} (${error.code}). It must be on PATH.`);
  }
  return { status, output: stdout + stderr };
}

/** Throws the output of `command` if its exit status is not 0. */
export function runCommand(command, args) {
  const { status, output } = captureCommand(command, args);
  if (status !== 0) {
    throw new Error(`${command} exited with status ${status}:\n${output}`);
  }
}

export function runNodeScript(script, args) {
  runCommand(process.execPath, [`node_modules/${script}`, ...args]);
}
