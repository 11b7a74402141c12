import { startStack } from '../../support/stack.js';

const stack = await startStack();
process.send(stack.url);
process.once('disconnect', stack.close);
