import { useQuery } from '@tanstack/react-query';
import { resourceQuery } from './resource.js';
import { useCore } from './services/context.js';

function statusOf({ data, isError }) {
  if (data) return 'ready';
  return isError ? 'error' : 'loading';
}

/** Keeps a resource fresh while mounted. Saved data outranks a failure: `status` stays 'ready' beside `error`. */
export function useResource(resource, { enabled = true } = {}) {
  const query = useQuery({ ...resourceQuery(useCore(), resource), enabled });
  return {
    data: query.data?.value ?? null,
    savedAt: query.data?.savedAt ?? null,
    status: statusOf(query),
    error: query.error,
    refresh: query.refetch,
  };
}
