import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { messageOf } from '../failures.js';
import { useCore } from '../services/context.js';

/** The one passing message, as `{toast: {message, tone}}`. It outlives the screen that raised it. */
export function createToasts() {
  const store = createStore(() => ({ toast: null }));
  const show = (tone) => (message) => store.setState({ toast: { message, tone } });
  return {
    ...store,
    success: show('success'),
    notice: show('notice'),
    failure: (error) => show('notice')(messageOf(error)),
    dismiss: () => store.setState({ toast: null }),
  };
}

export function useToast() {
  const { toasts } = useCore();
  return { ...useStore(toasts), onToastDone: toasts.dismiss };
}
