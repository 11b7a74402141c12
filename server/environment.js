import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** The process's environment, over the values in a .env file if there is one. */
export function readEnvironment(file) {
  // trimStart drops the byte order mark that some editors add, which would hide the first setting.
  const saved = existsSync(file) ? parseEnv(readFileSync(file, 'utf8').trimStart()) : {};
  return { ...saved, ...process.env };
}
