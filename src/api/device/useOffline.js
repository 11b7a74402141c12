import { useStore } from 'zustand';
import { useCore } from '../services/context.js';

export const useOffline = () => useStore(useCore().connection, (state) => state.offline);
