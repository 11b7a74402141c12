import { readEnvironment } from '../server/environment.js';
import { projectPath } from './paths.js';

/** The environment with the project's `.env`, whichever folder a command runs in. */
export const projectEnvironment = () => readEnvironment(projectPath('.env'));
