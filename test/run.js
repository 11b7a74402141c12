// `npm test`
import { requireCurrentNode } from '../server/nodeVersion.js';

requireCurrentNode();
import('./runner/runChecks.js').then(({ runChecks }) => runChecks(process.argv.slice(2)));
