import { pino } from 'pino';

// Errors carry request bodies, addresses and row values in their other fields, so those are left out.
const describeError = (error) => ({
  type: error.name,
  code: error.kind ?? error.code,
  message: error.message,
  cause: error.cause?.code,
  stack: error.kind ? undefined : error.stack,
});

/** JSON lines, to standard output unless given a `{write(line)}`. Log a failure as `{err}`. */
export const createLogger = ({ level = 'info', destination } = {}) =>
  pino({ level, base: null, serializers: { err: describeError } }, destination);
