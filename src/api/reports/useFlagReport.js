import { useCore } from '../services/context.js';

export function useFlagReport() {
  const { outbox, toasts } = useCore();
  return ({ id }) =>
    outbox.flag(id).then(
      () => toasts.success('Report flagged and hidden'),
      (error) => toasts.notice(error.message),
    );
}
