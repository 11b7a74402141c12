import { useResource } from '../useResource.js';
import { LATEST } from './resources.js';

/** The line that the server puts on its gauge data, or null. */
export const useNotice = () => useResource(LATEST).data?.notice ?? null;
