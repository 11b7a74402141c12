import { StartError } from '../server/startError.js';

/** Something about the computer or the command that its user has to fix. The message says how. */
export class SetupProblem extends StartError {
  constructor(...lines) {
    super(lines.join('\n'));
  }
}

/** A fix is printed alone; anything else is a bug, and keeps its stack. */
export function printFailure(error) {
  console.error(error instanceof StartError ? `\n${error.message}\n` : error);
}
