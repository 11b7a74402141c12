/** A reason the server cannot start that the operator can fix. Its message is printed alone. */
export class StartError extends Error {
  name = 'StartError';
}
