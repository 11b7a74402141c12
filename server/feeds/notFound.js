/** For a request's `catch`, where a 404 only means that the service does not cover the gauge. */
export function nullIfNotFound(error) {
  if (error.kind === 'notFound') return null;
  throw error;
}
