export { ensureWebBuild as default } from './webBuild.js';
