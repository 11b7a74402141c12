/** Reads one of the panel's own routes, or patches it with `changes`. The offline switch does not stop it. */
export async function askServer(path, changes) {
  const patch = changes && {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(changes),
  };
  const response = await fetch(`/dev/${path}`, patch).catch(() => {
    throw new Error('The dev server does not answer.');
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.error.message);
  return body;
}
