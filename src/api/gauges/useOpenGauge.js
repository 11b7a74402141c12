import { useRouter } from 'expo-router';
import { useCallback } from 'react';

export function useOpenGauge() {
  const router = useRouter();
  return useCallback(({ siteId }) => router.push(`/gauge/${siteId}`), [router]);
}
