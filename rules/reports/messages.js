// What the app says about posting.
import { displayName, fullName } from '../gauges/names/index.js';
import { MINUTE } from '../time.js';
import { formatAge, formatMoment } from '../timeText.js';
import { formatDistance, formatMeasure } from '../units.js';
import { seenAt } from './delay.js';
import { surelyExpiredAt } from './expiry.js';
import { formatWeather } from './weather.js';
import { wordLabel } from './words.js';

const OBSTACLES = {
  denied: {
    title: 'Turn on location to post',
    detail: 'It shows that you’re at the water. Your exact spot stays on this phone.',
  },
  approximate: {
    title: 'Turn on precise location to post',
    detail: 'An approximate location can’t show that you’re at the water.',
  },
  searching: { title: 'Finding your location', detail: 'It’s quickest with a clear view of the sky.' },
  rough: {
    title: 'Your location is too rough to post',
    detail: 'Give it a moment, away from trees and cliffs if you can.',
  },
  loading: { title: 'Checking the river map', detail: 'Pick your words meanwhile.' },
  noRiverMap: {
    title: 'No river map is saved for this spot',
    detail: 'You can still post at a gauge, or keep this private.',
  },
};

/** "the Potomac River", but "Rock Creek". */
const withArticle = (river) => (/\b(River|Rio|Canal)\b/.test(river) ? `the ${river}` : river);

function atWaterWords({ gauge, riverName }) {
  if (!gauge) {
    return {
      title: `You’re at ${riverName ? withArticle(riverName) : 'the water'}`,
      detail: 'No gauge here, so it posts to the Map as a general area, without naming the water.',
    };
  }
  const { river, place } = displayName(gauge.name);
  const which = /^[a-z]/.test(place) ? `the gauge ${place}` : `the ${fullName(gauge.name)} gauge`;
  return { title: `You’re at ${withArticle(river)}`, detail: `Posts to ${which}.` };
}

function tooFarWords({ meters }, units) {
  const reach = units.heightUnit === 'm' ? '30 m' : '100 ft';
  return {
    title: `Move within about ${reach} of the river or gauge to post`,
    detail: `The nearest mapped water is ${formatDistance(meters, units)} away.`,
  };
}

/** `{title, detail}` for what `eligibilityOf` gave. */
export function eligibilityWords(eligibility, units) {
  if (eligibility.kind === 'atWater') return atWaterWords(eligibility);
  return eligibility.kind === 'tooFar' ? tooFarWords(eligibility, units) : OBSTACLES[eligibility.kind];
}

// Rounded up, so that trying at the stated minute works.
export const retryWords = (retryAt, now) =>
  retryAt ? `Try again at ${formatMoment(Math.ceil(retryAt / MINUTE) * MINUTE, now)}.` : 'Try again later.';

export const refusalWords = ({ reason, message, retryAt }, now) =>
  reason === 'rateLimited' ? `${message} ${retryWords(retryAt, now)}` : `Couldn’t post. ${message}`;

export const queuedWords = (deadline, now) =>
  `Saved in your logbook. It will be shared only if Creekword is open with signal before ${formatMoment(deadline, now)}.`;

const yourReport = (river) => (river ? `Your report from ${withArticle(river)}` : 'Your report');

export const sharedLateWords = (river) => `${yourReport(river)} is now shared.`;

/** For a deletion that the server has answered. */
export const deletedWords = (river, { wasThere }) =>
  `${yourReport(river)} ${wasThere ? 'is removed' : 'isn’t public'}.`;

const DISCARD_REASONS = {
  expired: 'It couldn’t be sent within 30 minutes.',
  leftArea: 'You left the area before it could be sent.',
  rateLimited: 'It was over a posting limit.',
  rejected: 'The server didn’t accept it.',
};

/** `{title, detail}` for one of the outbox's notices, by how its report's `deletion` stands. */
export function noticeWords({ reason, river, at, retryAt }, deletion, now) {
  const words = (verdict, ...sentences) => ({
    title: `${yourReport(river)} ${verdict}`,
    detail: sentences.filter(Boolean).join(' '),
  });
  const why = DISCARD_REASONS[reason];
  const expiry = formatMoment(surelyExpiredAt(at), now);

  if (deletion !== 'pending' && deletion !== 'refused') {
    const retry = Date.parse(retryAt) > now && retryWords(Date.parse(retryAt), now);
    return words(
      'isn’t shared',
      why,
      retry,
      `Your logbook still has it, from ${formatMoment(Date.parse(at), now)}.`,
    );
  }
  if (now > surelyExpiredAt(at)) return words('has expired', why, `It may have been public until ${expiry}.`);
  if (reason === 'otherInstall') {
    const verdict = deletion === 'refused' ? 'is still public' : 'may still be public';
    return words(verdict, `Only the install that posted it can remove it. It expires by ${expiry}.`);
  }
  const plan = `Creekword removes it when it is open with signal. Otherwise it expires by ${expiry}.`;
  return why
    ? words('may be public', 'It was sent, but no answer came.', plan)
    : words('may still be public', plan);
}

function readingWords({ cfs, heightFt }, units) {
  if (cfs !== null) return ` at ${formatMeasure('flow', cfs, units)}`;
  return heightFt === null ? '' : ` at ${formatMeasure('height', heightFt, units)}`;
}

/** "2 h ago at 5,120 cfs · 52°F, light rain, wind 9 mph" */
export function stampWords(report, units, now) {
  const age = wordLabel(formatAge(seenAt(report), now));
  // The wind wraps as one piece.
  const weather = formatWeather(report.weather, units).replace(/wind.*/, (wind) =>
    wind.replaceAll(' ', '\u00a0'),
  );
  return `${age}${readingWords(report, units)} · ${weather}`;
}
