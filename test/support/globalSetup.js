import { ensureWebBuild } from './webBuild.js';

export default () => ensureWebBuild(['--no-minify']);
