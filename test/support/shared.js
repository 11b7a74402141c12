// Recorded answers and real readings lie in a folder beside the project, which a plain clone does not have.
import { existsSync } from 'node:fs';
import { projectPath } from '../../dev/paths.js';

export const sharedPath = (...parts) => projectPath('..', 'shared', ...parts);

/** Options for a test that reads those files: `test('name', needsShared, () => {})`. */
export const needsShared = { skip: !existsSync(sharedPath()) && 'needs the recorded data in ../shared' };
