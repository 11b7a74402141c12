// Runs test files one after another. Loading and warming up the code takes longer than most files' tests.
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const file of process.argv.slice(2)) {
  // A file may set another zone for itself.
  process.env.TZ = 'America/New_York';
  await new Promise((resolve, reject) => {
    describe(file, () => import(pathToFileURL(file)).then(() => after(() => resolve()), reject));
  });
}
