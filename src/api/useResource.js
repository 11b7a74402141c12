import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { resourceQuery } from './resource.js';
import { useCore } from './services/context.js';

function statusOf({ data, isError }) {
  if (data) return 'ready';
  return isError ? 'error' : 'loading';
}

/** Keeps a resource fresh while mounted. Saved data outranks a failure: `status` stays 'ready' beside `error`. */
export function useResource(resource, { enabled = true } = {}) {
  const query = useQuery({ ...resourceQuery(useCore(), resource), enabled });
  const { data, error, refetch: refresh } = query;
  const status = statusOf(query);
  return useMemo(
    () => ({ data: data?.value ?? null, savedAt: data?.savedAt ?? null, status, error, refresh }),
    [data, status, error, refresh],
  );
}
