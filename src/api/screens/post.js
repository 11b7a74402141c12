import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { logbookCopy } from '../../../rules/logbook/entry.js';
import { queuedWords, refusalWords } from '../../../rules/reports/messages.js';
import { limitOn } from '../../../rules/reports/outbox.js';
import { addressOf, eligibilityOf, subjectOf } from '../../../rules/reports/eligibility.js';
import { hasAnyWord, NO_WORDS } from '../../../rules/reports/words.js';
import { judgeFix } from '../../../rules/rivers/proximity.js';
import { SECOND } from '../../../rules/time.js';
import { useLocation, useNow } from '../device/hooks.js';
import { logFault } from '../failures.js';
import { useGauges } from '../gauges.js';
import { useClosingAction } from '../hooks.js';
import { weatherResource } from '../reports.js';
import { useResource } from '../resource.js';
import { useWaterAt } from '../rivers.js';
import { useCore } from '../services/context.js';
import { SaveError } from '../storage/userData.js';

const NO_AREA = { lat: 0, lon: 0 };

/** `{weather, isLoading, whenLoaded()}`. The last gives the answer of a lookup that is under way, or null. */
function useAreaWeather(area) {
  const resource = weatherResource(area ?? NO_AREA);
  const { data, savedAt, error, refresh } = useResource(resource, { enabled: area !== null });
  // An answer that could not be renewed is no longer the weather at the moment of posting.
  const weather = useNow() - savedAt < 2 * resource.freshMs ? data : null;
  const isLoading = area !== null && !weather && !error;

  async function whenLoaded() {
    const lookup = isLoading && (await refresh({ cancelRefetch: false }));
    return lookup.isSuccess ? lookup.data.value : null;
  }

  return { weather, isLoading, whenLoaded };
}

/** The phone's own time, uncorrected, since that is what it stamps a fix with. */
function useDeviceNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Live `eligibilityOf` and `subjectOf`, for a sheet that was opened from a gauge or, with null, from the Map. */
function useEligibility(siteId) {
  const { permission, fix, ask, openSettings } = useLocation({ precise: true });
  const openedGauge = useGauges().find(siteId);
  const place = useWaterAt(fix, siteId);
  const eligibility = eligibilityOf({ permission, fix, place }, useDeviceNow());

  // Where the system no longer shows its question, the answer comes back unchanged.
  async function allowLocation() {
    const answer = eligibility.canAsk ? await ask() : permission;
    if (answer.status === permission.status && answer.status !== 'undetermined') openSettings();
  }

  return { eligibility, fix, subject: subjectOf(eligibility, fix, openedGauge), allowLocation };
}

/** Why the phone would refuse a post about `subject` now, or null. */
function useLimitWords(subject) {
  const now = useNow();
  return useStore(useCore().stores.outbox, ({ value: outbox }) => {
    const limit = subject && limitOn(addressOf(subject), outbox, now);
    return limit && refusalWords(limit, now);
  });
}

/** The Post Report sheet's state and its two actions. `onPosted` is given the report's subject. */
export function useReportForm(siteId, { onPosted, onKept }) {
  const { outbox, logbook, clock, toasts } = useCore();
  const { eligibility, fix, subject, allowLocation } = useEligibility(siteId);
  const lookup = useAreaWeather(subject.area);
  const isAtWater = eligibility.kind === 'atWater';
  const [words, setWords] = useState(NO_WORDS);
  const { busyWith, failure, run, isOpen } = useClosingAction();
  // The post in hand counts toward the limit too, which is no news to its author.
  const limitWords = useLimitWords(isAtWater && busyWith !== 'post' ? subject : null);

  // A long logbook is read while the user picks words.
  useEffect(() => void logbook.load(), [logbook]);

  // Nothing waits for the weather. It joins the report when it comes.
  async function addLateWeather(id, late) {
    const weather = await late;
    const entry = weather && (await logbook.update(id, () => ({ weather })));
    if (entry?.reportId) await outbox.addWeather(id, weather);
  }

  async function post() {
    if (judgeFix(fix, Date.now()) !== 'good') throw new SaveError('Your location is out of date. Try again.');
    const late = lookup.whenLoaded();
    const outcome = await outbox.post({
      content: { ...addressOf(subject), ...words, weather: lookup.weather },
      entry: logbookCopy(subject, words, lookup.weather, clock.now()),
      river: subject.river,
      spot: { lat: fix.lat, lon: fix.lon },
    });
    if (outcome.kind !== 'refused') addLateWeather(outcome.id, late).catch(logFault);
    if (outcome.kind === 'shared') return toasts.success('Report posted');
    if (outcome.kind === 'queued') return toasts.notice(queuedWords(outcome.deadline, clock.now()));
    // An open sheet still has the words, and trying again must not leave two copies.
    if (outcome.id && isOpen()) await logbook.remove(outcome.id);
    throw new SaveError(refusalWords(outcome, clock.now()));
  }

  async function keepPrivate() {
    const late = lookup.whenLoaded();
    const copy = logbookCopy(subject, words, lookup.weather, clock.now());
    const { id } = await logbook.add({ ...copy, sharing: 'private' });
    addLateWeather(id, late).catch(logFault);
    toasts.success('Saved to your logbook only');
  }

  return {
    eligibility,
    allowLocation,
    isElsewhere: isAtWater && siteId !== null && subject.gauge?.siteId !== siteId,
    lookup: subject.area && lookup,
    words,
    setWords,
    busyWith,
    notice: failure ?? limitWords,
    canPost: isAtWater && hasAnyWord(words) && !limitWords,
    canKeep: hasAnyWord(words),
    post: () => run('post', post, () => onPosted(subject)),
    keepPrivate: () => run('keep', keepPrivate, onKept),
  };
}
