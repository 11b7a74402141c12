// Props of the Tags that go with a gauge's reading.
import { conditionOf } from '../../../rules/gauges/condition.js';
import { verdictOf } from '../../../rules/gauges/verdict.js';
import { CATEGORY_WORDS, eventsOf } from '../../../rules/outlook/words.js';

const VERDICT_TAGS = {
  within: { title: 'In your range', icon: 'checkmark', tone: 'accent' },
  above: { title: 'Above your range', icon: 'arrow-up', tone: 'notice' },
  below: { title: 'Below your range', icon: 'arrow-down', tone: 'muted' },
};

export const NOT_CHECKED_TAG = {
  title: 'Flood alerts not checked',
  icon: 'help-circle-outline',
  tone: 'muted',
};
const UPSTREAM_RISE_TAG = { title: 'Rising fast upstream', icon: 'trending-up', tone: 'notice' };

const warningTag = (title) => ({ title, icon: 'warning', tone: 'notice' });

export function rangeTags({ gauge, range, units, now }) {
  const verdict = verdictOf(gauge, range, now, units);
  return verdict ? [VERDICT_TAGS[verdict]] : [];
}

export function alertTags({ alerts, state }) {
  const [worst, ...others] = eventsOf(alerts);
  const title = others.length > 0 ? `${worst} +${others.length}` : worst;
  return [worst && warningTag(title), state === 'notChecked' && NOT_CHECKED_TAG].filter(Boolean);
}

export function outlookTags({ floodCategory, upstream }, now) {
  const isHigh = floodCategory !== null && floodCategory !== 'no_flooding';
  return [
    isHigh && warningTag(`NOAA: ${CATEGORY_WORDS[floodCategory]}`),
    upstream?.some((gauge) => conditionOf(gauge, now).risingFast) && UPSTREAM_RISE_TAG,
  ].filter(Boolean);
}
