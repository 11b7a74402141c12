import { createStore } from 'zustand/vanilla';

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
