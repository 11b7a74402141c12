import { useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { resourceQuery } from '../resource.js';
import { useCore } from '../services/context.js';
import { seriesResource } from './resources.js';

export function useOpenGauge() {
  const core = useCore();
  const navigation = useNavigation();
  return useCallback(
    ({ siteId }) => {
      // The second tap of a double tap would open the gauge on top of itself.
      if (!navigation.isFocused()) return;
      // The chart travels while the screen is being drawn.
      core.queryClient.prefetchQuery(resourceQuery(core, seriesResource(siteId)));
      // By name, which spares the router a pass of its own to work out an address.
      navigation.push('gauge/[siteId]', { siteId });
    },
    [core, navigation],
  );
}
