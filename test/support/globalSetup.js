import { ensureWebBuild } from './webBuild.js';

// Minifying is two fifths of an export, and would make a failure's stack unreadable.
export default () => ensureWebBuild(['--no-minify']);
