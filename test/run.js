// `npm test`
import { requireCurrentNode } from '../dev/command/nodeVersion.js';

requireCurrentNode();
import('./runner/runChecks.js').then(({ runChecks }) => runChecks(process.argv.slice(2)));
