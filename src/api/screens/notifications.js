import { router } from 'expo-router';
import pTimeout from 'p-timeout';
import { useEffect, useMemo, useState } from 'react';
import { switchAll } from '../../../rules/notifications/choices.js';
import { bellOf, DENIED, troubleOf } from '../../../rules/notifications/status.js';
import { MAX_GAUGES } from '../../../rules/notifications/subscription.js';
import { siteIdSchema } from '../../../rules/schemas.js';
import { SECOND } from '../../../rules/time.js';
import { logFault, messageOf } from '../failures.js';
import { gaugeResource, seriesResource } from '../gauges.js';
import { useStores } from '../hooks.js';
import { stopAll } from '../listening.js';
import { alertsResource, outlookResource } from '../outlook.js';
import { prefetch } from '../resource.js';
import { useCore } from '../services/context.js';

// After this the user is told that it is not active yet, and the sending goes on.
const LONGEST_WAIT = 5 * SECOND;

const DETAIL_RESOURCES = [gaugeResource, alertsResource, outlookResource, seriesResource];

const TOO_MANY = `Creekword can watch ${MAX_GAUGES} gauges. Turn another off first.`;

function useStatus() {
  const { notifications, stores } = useCore();
  const sources = [notifications, stores.notifications, stores.ranges, stores.subscription];
  return useStores(sources, notifications.status);
}

/** A saved copy can be older than what the server judges by, and than the push that has just been read. */
const reload = (core, resource) => prefetch(core, { ...resource, freshMs: 0 });

export const openBell = (siteId) => router.navigate(`/notify?siteId=${siteId}`);

/** `{stateOf(siteId), open(siteId)}`, or null where there are no notifications to be had. */
export function useBells() {
  const state = useStatus();
  return useMemo(
    () =>
      state.subscription.isOffered ? { stateOf: (siteId) => bellOf(siteId, state), open: openBell } : null,
    [state],
  );
}

/** The choices, for one gauge's sheet or for Settings. Each change resolves with whether it was saved. */
export function useNotificationChoices(siteId) {
  const core = useCore();
  const { notifications, stores, connection, services, toasts } = core;
  const state = useStatus();
  const [isBusy, setIsBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);

  useEffect(() => void (siteId && reload(core, gaugeResource(siteId))), [core, siteId]);

  async function saveAndSend(choices, turnsOn) {
    if (Object.values(choices).filter(({ on }) => on).length > MAX_GAUGES) return TOO_MANY;
    if (turnsOn && (await notifications.requestPermission()) !== 'granted') return DENIED;
    await stores.notifications.update(() => choices);
    if (!connection.getState().offline) {
      await pTimeout(notifications.send().catch(logFault), { milliseconds: LONGEST_WAIT, message: false });
    }
    const trouble = troubleOf(notifications.status(), siteId);
    if (!trouble) toasts.success(turnsOn ? 'Notifications are on' : 'Turned off, and erased from the server');
    else if (siteId) toasts.notice(trouble);
    return null;
  }

  async function change(choices, turnsOn) {
    setIsBusy(true);
    const refused = await saveAndSend(choices, turnsOn).catch(messageOf);
    setRefusal(refused);
    setIsBusy(false);
    return refused === null;
  }

  const { [siteId]: _own, ...others } = state.choices;
  const isAllowedAgain = refusal === DENIED && state.permission === 'granted';
  const trouble = isBusy ? null : (!isAllowedAgain && refusal) || troubleOf(state, siteId);
  return {
    ...state,
    isBusy,
    trouble: trouble && {
      message: trouble,
      onOpenSettings: trouble.endsWith(DENIED) && services.openSettings,
    },
    save: (choice) => change({ ...state.choices, [siteId]: { ...choice, on: true } }, true),
    remove: () => change(others, false),
    switchAll: (on) => change(switchAll(state.choices, on), on),
  };
}

/** Renews the gauge of each push, and opens it if the push is tapped, also when that launched the app. */
export function usePushes() {
  const core = useCore();
  useEffect(() => {
    function renew(data) {
      const siteId = siteIdSchema.safeParse(data?.siteId).data;
      if (siteId) for (const resourceOf of DETAIL_RESOURCES) reload(core, resourceOf(siteId));
      return siteId;
    }
    const device = core.services.notifications;
    return stopAll([
      device.onReceive(renew),
      device.onTap((data) => renew(data) && router.navigate(`/gauge/${data.siteId}`)),
    ]);
  }, [core]);
}
