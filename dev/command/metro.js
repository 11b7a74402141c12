import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { EXPO_CLI } from '../expo.js';

/** Runs `expo start`. `ended` resolves with its exit code. */
export function startMetro(args, { cwd, env, stdio }) {
  const child = spawn(process.execPath, [EXPO_CLI, 'start', ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio,
  });
  const ended = once(child, 'close').then(([code]) => code);
  // Covers a crash too, which skips the orderly stop.
  process.once('exit', () => child.kill());
  return {
    child,
    ended,
    close() {
      child.kill();
      return ended;
    },
  };
}
