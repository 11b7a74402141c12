import { createLogger } from '../../server/logger.js';

function print(line) {
  const { level, time, msg, err, ...details } = JSON.parse(line);
  const parts = [msg, Object.values(details).join(' '), err?.stack ?? err?.message];
  console.error(`Server: ${parts.filter(Boolean).join(': ')}`);
}

/** The server's warnings and errors as plain lines. */
export const createTerminalLogger = () => createLogger({ level: 'warn', destination: { write: print } });
