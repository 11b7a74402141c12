import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { projectPath } from './paths.js';

/** The process's environment, over what `.env` sets. */
export function readEnvironment() {
  const file = projectPath('.env');
  return { ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))), ...process.env };
}
