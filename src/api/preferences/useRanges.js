import { usePreference } from './usePreference.js';

/** "My range" by site id. `setRange(siteId, null)` removes one. */
export function useRanges() {
  const { value: ranges, update } = usePreference('ranges');
  const setRange = (siteId, range) =>
    update(({ [siteId]: _previous, ...others }) => (range ? { ...others, [siteId]: range } : others));
  return { ranges, setRange };
}
