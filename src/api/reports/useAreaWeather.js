import { SECOND } from '../../../rules/time.js';
import { useNow } from '../device/useNow.js';
import { useResource } from '../useResource.js';
import { weatherResource } from './resources.js';
import { waitAtMost } from './waitAtMost.js';

const LONGEST_HOLD = 0.7 * SECOND;
const NO_AREA = { lat: 0, lon: 0 };

/** `{weather, isLoading, forPosting()}`. The last waits a moment for a lookup that is under way, and no more. */
export function useAreaWeather(area) {
  const resource = weatherResource(area ?? NO_AREA);
  const { data, savedAt, error, refresh } = useResource(resource, { enabled: area !== null });
  // An answer that could not be renewed is no longer the weather at the moment of posting.
  const weather = useNow() - savedAt < 2 * resource.freshMs ? data : null;
  const isLoading = area !== null && !weather && !error;

  async function forPosting() {
    if (!isLoading) return weather;
    const lookup = await waitAtMost(LONGEST_HOLD, refresh({ cancelRefetch: false }));
    return lookup?.isSuccess ? lookup.data.value : null;
  }

  return { weather, isLoading, forPosting };
}
