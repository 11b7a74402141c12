import { useCore } from '../services/context.js';
import { useStoreInFront } from './useStoreInFront.js';

/** The corrected time, renewed a few times a minute. */
export const useNow = () => useStoreInFront(useCore().clock.ticks, (state) => state.now);
