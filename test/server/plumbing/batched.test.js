import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readInPages } from '../../../server/db/batched.js';
import { createTestDatabase } from '../../support/database.js';

const { pool, close } = await createTestDatabase();
after(close);

test('a long query gives each row once, whether or not its last page is full', async () => {
  const text = 'SELECT n FROM generate_series(1, $1::int) AS n WHERE n > $2 ORDER BY n';
  for (const length of [0, 999, 2000, 2001]) {
    const rows = await readInPages(pool, { text, values: [length], field: 'n', first: 0 });
    assert.deepEqual(
      rows,
      Array.from({ length }, (_, at) => ({ n: at + 1 })),
    );
  }
});
