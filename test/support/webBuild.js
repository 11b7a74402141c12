// The exported web build that browser tests and benchmarks run.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exportBundles } from '../../dev/expo.js';
import { projectPath } from '../../dev/paths.js';

export const WEB_BUILD = projectPath('dev/dist');

const STAMP = path.join(WEB_BUILD, '.sources');
const SOURCES = [
  'src',
  'rules',
  'assets',
  'dev/browser',
  'dev/index.js',
  'dev/services.js',
  'dev/app.json',
  'dev/babel.config.cjs',
  'dev/metro.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
];

function filesAt(location) {
  if (!existsSync(location)) return [];
  if (!statSync(location).isDirectory()) return [location];
  return readdirSync(location).flatMap((name) => filesAt(path.join(location, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap((source) => filesAt(projectPath(source)));
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the web build, unless the one on disk was made in the same way from the same sources. */
export async function ensureWebBuild(options = []) {
  const sources = [hashSources(), ...options].join(' ');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  await exportBundles(projectPath('dev'), ['--platform', 'web', ...options]);
  writeFileSync(STAMP, sources);
}
