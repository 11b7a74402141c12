import { router, useNavigation } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { creekParams } from '../../../rules/creeks/creek.js';
import { seriesResource } from '../gauges.js';
import { stopAll } from '../listening.js';
import { prefetch } from '../resource.js';
import { useCore } from '../services/context.js';

export const openSettings = () => router.navigate('/settings');
export const openRiver = ({ siteId }) => router.navigate(`/river/${siteId}`);
export const openCreek = (creek) => router.navigate({ pathname: '/creek', params: creekParams(creek) });

/** The routes that open over a screen and leave it in sight. */
export const SHEET_ROUTES = ['post', 'area', 'creek', 'notify'];

/** Whether this tab is wholly hidden, by another tab or by a screen that is no sheet. */
export function useIsTabCovered() {
  const tabs = useNavigation();
  const { name } = useRoute();
  const subscribe = useCallback(
    (redraw) => stopAll([tabs, tabs.getParent()].map((each) => each.addListener('state', redraw))),
    [tabs],
  );
  return useSyncExternalStore(subscribe, () => {
    const { routes, index } = tabs.getState();
    const topScreen = tabs
      .getParent()
      .getState()
      .routes.findLast((route) => !SHEET_ROUTES.includes(route.name));
    return routes[index].name !== name || topScreen.name !== '(tabs)';
  });
}

/** Back, or to `home` from a screen that was opened by a link. */
export function useGoBack(home = '/') {
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace(home)), [home]);
}

export function useOpenGauge() {
  const core = useCore();
  const navigation = useNavigation();
  return useCallback(
    ({ siteId }) => {
      // The second tap of a double tap would open the gauge on top of itself.
      if (!navigation.isFocused()) return;
      // The chart travels while the screen is being drawn.
      prefetch(core, seriesResource(siteId));
      // By name, which spares the router a pass of its own to work out an address.
      navigation.push('gauge/[siteId]', { siteId });
    },
    [core, navigation],
  );
}

/**
 * While `guarded`, holds up every way off the screen, Android's back button and iOS's swipe included, and
 * is `asking` until `stay` or `discard` is called. `leave` goes without asking.
 */
export function useLeaveGuard(guarded, home) {
  const navigation = useNavigation();
  const goBack = useGoBack(home);
  const isFree = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(guarded, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isFree.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    asking: heldAction !== null,
    goBack,
    stay: () => setHeldAction(null),
    discard() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    leave() {
      isFree.current = true;
      // A slow save can end after the user has left.
      if (navigation.isFocused()) goBack();
    },
  };
}
