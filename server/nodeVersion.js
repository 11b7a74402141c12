// Kept to syntax that an old Node can read, since it runs before anything else is imported.

/** Ends the process, with the fix, on a Node that is too old. */
export function requireCurrentNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 20 || (major === 20 && minor >= 19)) return;
  console.error(`Creekword needs Node 20.19 or newer. This is Node ${process.versions.node}.`);
  console.error('Install a current one from https://nodejs.org, then run `npm ci` again.');
  process.exit(1);
}
