// What a series lacks, and how the spans that series lack are packed into requests. A span is `{from, to}`.
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { isFresh } from '../../lib/freshness.js';

export const KEPT_FOR = 31 * DAY;

/** What a chart opens with, and so what is filled first and checked for revisions. */
export const RECENT = 14 * DAY + HOUR;

/** A sweep reads this far back: enough for a trend, and for readings that arrive late. */
export const TAIL = 6 * HOUR;

/** Most gauges send an hour's readings at once, so their latest values are an hour apart. */
export const LONGEST_USUAL_GAP = 75 * MINUTE;

/** A revision of the recent days is found within this. */
export const CHECK_WITHIN = 44 * HOUR;

/** A gauge's clock may run a little ahead of ours. A reading stamped later than this is a fault. */
export const lastPossibleAt = (now) => now + QUARTER_HOUR;

// Each span takes in some readings that are stored, which shows up an empty answer, and a revision.
const OVERLAP = HOUR;

const hasGap = ({ latestAt, wholeTo }) => latestAt - wholeTo > LONGEST_USUAL_GAP;

export const isWhole = (series, since) => !series.doubted && series.wholeFrom <= since && !hasGap(series);

export const tailAt = (now) => ({ from: now - TAIL, to: now });

/**
 * The one span that makes a series whole from `since`, and checks it if that was not done within `checkWithinMs`.
 * With `sinceChecked` it also takes in what has come only as latest values, since the last check.
 */
export function spanToRead(
  series,
  { since = Infinity, checkWithinMs = CHECK_WITHIN, sinceChecked = false },
  now,
) {
  const { wholeFrom, wholeTo, latestAt, doubted, checkedAt } = series;
  const lacksPast = wholeFrom > since;
  const isChecked = isFresh(checkedAt, checkWithinMs, now);
  const lacksOnlyPast =
    lacksPast && isChecked && !sinceChecked && !doubted && !hasGap(series) && now - wholeFrom > DAY;
  const from = Math.min(
    (now - latestAt < DAY ? Math.min(latestAt, now) : now) - TAIL,
    sinceChecked && isChecked ? checkedAt - 2 * TAIL : Infinity,
    lacksPast ? since : Infinity,
    latestAt > wholeTo ? wholeTo - OVERLAP : Infinity,
    isChecked ? Infinity : Math.max(wholeFrom, now - RECENT),
    doubted ? wholeFrom : Infinity,
  );
  return { from: Math.max(from, now - KEPT_FOR), to: lacksOnlyPast ? wholeFrom + OVERLAP : now };
}

const joinSpans = (a, b) => ({ from: Math.min(a.from, b.from), to: Math.max(a.to, b.to) });

function bySite(series, spanOf) {
  const sites = new Map();
  for (const one of series) {
    const site = sites.get(one.siteId) ?? { series: [], span: spanOf(one), sites: 1 };
    sites.set(one.siteId, {
      ...site,
      series: [...site.series, one],
      span: joinSpans(site.span, spanOf(one)),
    });
  }
  return sites.values();
}

/** `[{series, span}]`, in order, each as full as `{sites, seriesDays}` allows. A site's series stay together. */
export function toRequests(series, spanOf, { sites, seriesDays }) {
  const requests = [];
  for (const site of bySite(series, spanOf)) {
    const last = requests.at(-1);
    const span = last && joinSpans(last.span, site.span);
    const fits =
      last?.sites < sites &&
      (last.series.length + site.series.length) * (span.to - span.from) <= seriesDays * DAY;
    if (fits) Object.assign(last, { span, sites: last.sites + 1 }).series.push(...site.series);
    else requests.push(site);
  }
  return requests;
}
