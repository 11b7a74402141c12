import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useCore } from '../services/context.js';

/** The one passing message, as `{toast: {message, tone}}`. It outlives the screen that raised it. */
export function createToasts() {
  const store = createStore(() => ({ toast: null }));
  const show = (tone) => (message) => store.setState({ toast: { message, tone } });
  return {
    ...store,
    success: show('success'),
    notice: show('notice'),
    dismiss: () => store.setState({ toast: null }),
  };
}

/** `{success(message), notice(message), dismiss()}` */
export const useToast = () => useCore().toasts;

export const useCurrentToast = () => useStore(useCore().toasts, (state) => state.toast);
