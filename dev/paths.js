import path from 'node:path';

export const PROJECT_ROOT = path.dirname(import.meta.dirname);

export const projectPath = (...parts) => path.join(PROJECT_ROOT, ...parts);
