// `npm run dev`
import { requireCurrentNode } from '../server/nodeVersion.js';

requireCurrentNode();
import('./command/run.js').then(({ runDev }) => runDev(process.argv.slice(2)));
