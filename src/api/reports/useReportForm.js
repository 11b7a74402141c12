import { useEffect, useRef, useState } from 'react';
import { LIMIT_WORDS } from '../../../rules/reports/limits.js';
import { queuedWords, retryWords } from '../../../rules/reports/messages.js';
import { limitOn } from '../../../rules/reports/outbox.js';
import { readingsAtPosting } from '../../../rules/reports/rise.js';
import { addressOf } from '../../../rules/reports/standing.js';
import { hasAnyWord, NO_WORDS } from '../../../rules/reports/words.js';
import { judgeFix } from '../../../rules/rivers/proximity.js';
import { useNow } from '../device/useNow.js';
import { usePreference } from '../preferences/usePreference.js';
import { useCore } from '../services/context.js';
import { useClosingAction } from '../useClosingAction.js';
import { useAreaWeather } from './useAreaWeather.js';
import { useStanding } from './useStanding.js';

const logbookCopy = ({ gauge, river }, words, weather, now) => ({
  kind: 'report',
  siteId: gauge?.siteId ?? null,
  gaugeName: gauge?.name ?? river,
  ...readingsAtPosting(gauge, now),
  words,
  weather,
});

const refusalWords = ({ reason, message, retryAt }, now) =>
  reason === 'rateLimited' ? `${message} ${retryWords(retryAt, now)}` : `Couldn’t post. ${message}`;

/** Why the phone would refuse a post about `subject` now, or null. */
function useLimitWords(subject) {
  const outbox = usePreference('outbox').value;
  const now = useNow();
  const limit = subject && limitOn(addressOf(subject), outbox, now);
  return limit && `${LIMIT_WORDS[limit.kind]} ${retryWords(limit.retryAt, now)}`;
}

function useIsOpen() {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  return isOpen;
}

/** The Post Report sheet's state and its two actions. `onPosted` is given the report's subject. */
export function useReportForm(siteId, { onPosted, onKept }) {
  const { outbox, logbook, clock, toasts } = useCore();
  const { standing, fix, subject, allowLocation } = useStanding(siteId);
  const lookup = useAreaWeather(subject.area);
  const isAtWater = standing.kind === 'atWater';
  const limitWords = useLimitWords(isAtWater ? subject : null);
  const [words, setWords] = useState(NO_WORDS);
  const { busyWith, run } = useClosingAction();
  const [problem, setProblem] = useState(null);
  const isOpen = useIsOpen();

  // A long logbook is read while the user picks words.
  useEffect(() => void logbook.load(), [logbook]);

  const finish = (name, save, onDone) =>
    run(name, async () => {
      setProblem(null);
      await save();
      if (isOpen.current) onDone(subject);
    }).catch(({ message }) => (isOpen.current ? setProblem(message) : toasts.notice(message)));

  async function post() {
    if (judgeFix(fix, Date.now()) !== 'good') throw new Error('Your location is out of date. Try again.');
    const weather = await lookup.forPosting();
    const outcome = await outbox.post({
      content: { ...addressOf(subject), ...words, weather },
      entry: logbookCopy(subject, words, weather, clock.now()),
      river: subject.river,
      spot: { lat: fix.lat, lon: fix.lon },
    });
    if (outcome.kind === 'shared') return toasts.success('Report posted');
    if (outcome.kind === 'queued') return toasts.notice(queuedWords(outcome.deadline, clock.now()));
    // An open sheet still has the words, and trying again must not leave two copies.
    if (outcome.id && isOpen.current) await logbook.remove(outcome.id);
    throw new Error(refusalWords(outcome, clock.now()));
  }

  async function keepPrivate() {
    const weather = await lookup.forPosting();
    await logbook.add({ ...logbookCopy(subject, words, weather, clock.now()), sharing: 'private' });
    toasts.success('Saved to your logbook only');
  }

  return {
    standing,
    allowLocation,
    isElsewhere: isAtWater && siteId !== null && subject.gauge?.siteId !== siteId,
    lookup: subject.area && lookup,
    words,
    setWords,
    busyWith,
    // The post in hand counts toward the limit too, which is no news to its author.
    notice: busyWith === 'post' ? null : (problem ?? limitWords),
    canPost: isAtWater && hasAnyWord(words) && !limitWords,
    canKeep: hasAnyWord(words),
    post: () => finish('post', post, onPosted),
    keepPrivate: () => finish('keep', keepPrivate, onKept),
  };
}
