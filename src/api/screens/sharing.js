// The ways from a gauge to somewhere else: to another person, and to its place on the Map.
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { GAUGE_PATH } from '../../../rules/links.js';
import { shareWords } from '../../../rules/sharing.js';
import { useCore } from '../services/context.js';

/** Gives a function that opens the share sheet. `view` is what `shareWords` takes. */
export function useShareGauge(view) {
  const { services, toasts } = useCore();
  return () => {
    const { title, summary } = shareWords(view);
    const url = services.backend.baseUrl + GAUGE_PATH + view.gauge.siteId;
    services.sharing
      .share({ title, text: `${title}. ${summary}`, url })
      .catch(() => toasts.notice('Couldn’t share. Please try again.'));
  };
}

export const showOnMap = ({ siteId }) => router.dismissTo(`/?show=${siteId}`);

/** For the Map: centers it on the gauge that `showOnMap` asked for, and gives that gauge until it has. */
export function useGaugeToShow({ centerOn }, findGauge) {
  const { show } = useLocalSearchParams();
  const navigation = useNavigation();
  const gauge = (show && findGauge(show)) || null;
  useEffect(() => {
    if (!gauge) return;
    centerOn(gauge);
    navigation.setParams({ show: undefined });
  }, [gauge, centerOn, navigation]);
  return gauge;
}
