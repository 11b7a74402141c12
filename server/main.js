// `npm start`
import { requireCurrentNode } from './nodeVersion.js';

requireCurrentNode();
import('./serve.js').then(({ serve }) => serve());
