import { listen, LOOPBACK } from '../server/listen.js';
import { SetupProblem } from '../setupProblem.js';

const EVERY_INTERFACE = '0.0.0.0';

/** Takes the port before anything slow starts. Requests wait until `serve(handler)` is called. */
export async function openFrontDoor({ port, phone }) {
  let serve;
  const handler = new Promise((resolve) => (serve = resolve));
  const answer = async (request, response) => (await handler)(request, response);
  try {
    const listener = await listen(answer, { port, host: phone ? EVERY_INTERFACE : LOOPBACK });
    return { ...listener, pageUrl: `http://localhost:${listener.port}`, serve };
  } catch (error) {
    const reason = error.code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${error.code})`;
    throw new SetupProblem(`Port ${port} ${reason}. Free it, or choose another:`, '  PORT=3100 npm run dev');
  }
}
