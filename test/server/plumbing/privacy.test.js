import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { startStack } from '../../support/stack.js';

test('/privacy is a page that loads nothing, and shows the contact as text', async (t) => {
  const stack = await startStack({ env: { CONTACT: 'Ann & Bo <help@creekword.test>' }, loaded: false });
  t.after(stack.close);
  const response = await fetch(`${stack.url}/privacy`);
  const page = await response.text();

  assert.equal(response.headers.get('content-type'), 'text/html; charset=utf-8');
  assert.match(page, /<h1>Privacy policy<\/h1>/);
  assert.match(page, /Ann &amp; Bo &lt;help@creekword\.test&gt;/);
  assert.doesNotMatch(page, /<script|<link|src=|url\(/);
  const styleHash = hash('sha256', page.match(/<style>(.*)<\/style>/s)[1], 'base64');
  assert.ok(response.headers.get('content-security-policy').includes(`'sha256-${styleHash}'`));
});
