import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Back, or to `home` from a screen that was opened by a link. */
export function useGoBack(home = '/') {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace(home)), [router, home]);
}
