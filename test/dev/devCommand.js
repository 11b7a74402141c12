import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from '../../dev/paths.js';

/** Runs the dev command in a process group of its own, as a terminal does. */
export function spawnDev({ args = [], env, nodeArgs = [] }) {
  const child = spawn(process.execPath, [...nodeArgs, 'dev/main.js', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, INIT_CWD: PROJECT_ROOT, PORT: '0', ...env },
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  /** Gives false if no process of the group is left. Signal 0 only asks. */
  function signalGroup(signal) {
    try {
      return process.kill(-child.pid, signal);
    } catch {
      return false;
    }
  }

  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      child.stdout.on('data', () => pattern.test(output) && resolve(output));
      ended.then(() => reject(new Error(`It ended before printing ${pattern}:\n${output}`)));
    });

  return { child, ended, printed, signalGroup };
}
