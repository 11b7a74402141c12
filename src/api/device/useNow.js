import { useStore } from 'zustand';
import { useCore } from '../services/context.js';

/** The corrected time, renewed a few times a minute. */
export const useNow = () => useStore(useCore().clock.ticks, (state) => state.now);
