// The production entry. It imports nothing until Node is known to be new enough to load it.
const [major, minor] = process.versions.node.split('.').map(Number);

if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Creekword needs Node 20.19 or newer. This is Node ${process.versions.node}.`);
  process.exitCode = 1;
} else {
  import('./serve.js').then(({ serve }) => serve());
}
