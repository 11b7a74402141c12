import { useStore } from 'zustand';
import { useCore } from '../services/context.js';

/** `{success(message), notice(message), dismiss()}` */
export const useToast = () => useCore().toasts;

export const useCurrentToast = () => useStore(useCore().toasts, (state) => state.toast);
