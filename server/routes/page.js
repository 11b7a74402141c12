// The frame of the server's few HTML pages. They run no script and load nothing.
import { hash } from 'node:crypto';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const STYLE = `
:root { color-scheme: light dark; --ground: #faf8f3; --card: #fff; --line: #e3e0d6; --ink: #12262e; --muted: #55666d;
  --accent: #0b5d6b; --notice: #8a3b00; --danger: #a3160b; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0e181e; --card: #17252d; --line: #263843; --ink: #e9f0f1; --muted: #9db0b7;
    --accent: #6fd3dc; --notice: #ffc983; --danger: #ffb4a8; }
}
body { max-width: 36rem; margin: 0 auto; padding: 24px 16px 48px; background: var(--ground); color: var(--ink);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
header, a, .accent { color: var(--accent); }
header, .big, .danger, .notice, .button { font-weight: 600; }
h1, h2 { margin: 1.75rem 0 0.5rem; font-family: ui-serif, Georgia, serif; line-height: 1.2; }
h1 { margin-top: 0.5rem; font-size: min(2rem, 14vw); }
h2 { font-size: 1.25rem; }
p, li { margin: 0.5rem 0; }
ul { padding-left: 1.25rem; }
svg { max-width: 100%; }
.card { margin: 1rem 0; padding: 8px 16px; border: 1px solid var(--line); border-radius: 1rem; background: var(--card); }
.big { font-size: min(3rem, 14vw); line-height: 1.1; overflow-wrap: normal; }
.muted { color: var(--muted); }
.notice { color: var(--notice); }
.danger { color: var(--danger); }
.button { display: inline-block; padding: 0.75rem 1.25rem; border-radius: 0.875rem; background: var(--accent);
  color: var(--ground); text-decoration: none; }
`;

const POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; frame-ancestors 'none'`;

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function textOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(textOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template of HTML. Values are escaped, other `html` and lists of it are not, and null and false vanish. */
export const html = (parts, ...values) => new Markup(String.raw({ raw: parts }, ...values.map(textOf)));

/** `title` and `description` are text. `head` and `body` are `html`. */
export function sendPage(res, { title, description, head, body }) {
  // Apart from the page, because a space around the style would change its hash.
  const style = new Markup(`<style>${STYLE}</style>`);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${description && html`<meta name="description" content="${description}" />`} ${head} ${style}
      </head>
      <body>
        <header>Creekword</header>
        <main>${body}</main>
      </body>
    </html>`;
  res.set({
    'Content-Security-Policy': POLICY,
    'Referrer-Policy': 'no-referrer',
    'Cache-Control': 'no-cache',
  });
  res.type('html').send(page.text);
}
