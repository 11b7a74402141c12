// One sentence on what the gauges on similar creeks are doing. It never speaks of the creek itself.
import { conditionOf, freshnessOf, readAtOf, STALE_AFTER } from '../gauges/condition.js';
import { floodOf } from '../judgment/flood.js';
import { momentWords } from '../outlook/when.js';

const isHigh = ({ flowClass }) => flowClass === 'high' || flowClass === 'veryHigh';
const isLow = ({ flowClass }) => flowClass === 'low' || flowClass === 'veryLow';

/** A fact is `{word, gauges}`, for those of `conditions` that pass `test`. */
const factOf = (word, conditions, test) => ({ word, gauges: conditions.filter(test) });

/** "high" for all that are, unless every one of them is "very high", which is otherwise added. */
function gradedFacts(conditions, [word, test], [worseWord, worseTest]) {
  const [all, worse] = [factOf(word, conditions, test), factOf(worseWord, conditions, worseTest)];
  return worse.gauges.length === all.gauges.length ? [worse] : [all, worse];
}

function worryingFacts(conditions) {
  return [
    factOf('flooding', conditions, ({ flooding }) => flooding),
    factOf('forecast to flood', conditions, ({ flooding, forecast }) => forecast && !flooding),
    ...gradedFacts(conditions, ['high', isHigh], ['very high', ({ flowClass }) => flowClass === 'veryHigh']),
    ...gradedFacts(
      conditions,
      ['rising', ({ trend }) => trend === 'rising'],
      ['rising fast', ({ risingFast }) => risingFast],
    ),
  ].filter(({ gauges }) => gauges.length > 0);
}

/** A creek can flood within hours, so a stale reading vouches for nothing. */
function calmFacts(conditions) {
  const ranked = conditions.filter(
    ({ flowClass, freshness }) => flowClass !== 'unknown' && freshness === 'fresh',
  );
  const moving = conditions.filter(({ trend }) => trend !== 'unknown');
  const either = (words) => [...new Set(words)].sort().reverse().join(' or ');
  return [
    {
      word: `${either(ranked.map((each) => (isLow(each) ? 'low' : 'normal')))} for the date`,
      gauges: ranked,
    },
    { word: either(moving.map(({ trend }) => trend)), gauges: moving },
  ].filter(({ gauges }) => gauges.length > 0);
}

/** Facts about the same gauges become one, "high and rising", as `{words, count}`. */
function joinFacts(facts) {
  const byGauges = new Map();
  for (const { word, gauges } of facts) {
    const key = gauges.map(({ siteId }) => siteId).join();
    byGauges.set(key, { words: [...(byGauges.get(key)?.words ?? []), word], count: gauges.length });
  }
  return [...byGauges.values()];
}

const listed = (words) => words.join(', ').replace(/, ([^,]+)$/, ' and $1');

function subjectOf(count, total, noun) {
  if (total === 1) return `the one ${noun}`;
  if (count < total) return `${count} of ${total} ${noun}s`;
  return `${total === 2 ? 'both' : `all ${total}`} ${noun}s`;
}

/**
 * `{tone, kind, text}` for one to three gauges. They are judged as they were when downloaded, so that age can only
 * put the news in the past tense, and never take it away. `noun` is what to call one of their creeks.
 */
export function similarNews(gauges, now, noun = 'similar creek') {
  const judgedAt = (gauge) => Math.min(now, gauge.fetchedAt);
  const conditions = gauges.map((gauge) => ({
    ...conditionOf(gauge, judgedAt(gauge)),
    siteId: gauge.siteId,
    flooding: Boolean(floodOf(gauge, now)?.flooding),
    forecast: Boolean(floodOf(gauge, now)?.forecast),
  }));
  const checkedAt = Math.min(...gauges.map(judgedAt));
  const hasAged = (gauge, at) => freshnessOf(readAtOf(gauge), now) !== conditions[at].freshness;
  const isPast = now - checkedAt > STALE_AFTER || gauges.some(hasAged);

  const worries = worryingFacts(conditions);
  const facts = joinFacts(worries.length > 0 ? worries : calmFacts(conditions));
  if (facts.length === 0)
    return { tone: 'notice', kind: 'unchecked', text: `No ${noun} has a reading to go by.` };

  const verbs = isPast ? ['was', 'were'] : ['is', 'are'];
  const clauses = facts.map(({ words, count }, at) =>
    [
      at === 0 ? subjectOf(count, gauges.length, noun) : count,
      verbs[count === 1 ? 0 : 1],
      listed(words),
    ].join(' '),
  );
  const when = isPast ? `when last checked, ${momentWords(checkedAt, { gauge: gauges[0], now })}, ` : '';
  const text = `${when}${clauses.join('; ')}.`.replace(/^./, (first) => first.toUpperCase());

  if (conditions.some(({ flooding, forecast }) => flooding || forecast))
    return { tone: 'danger', kind: 'flood', text };
  if (worries.length > 0)
    return {
      tone: 'notice',
      kind: conditions.some(({ trend }) => trend === 'rising') ? 'rising' : 'above',
      text,
    };
  return isPast ? { tone: 'notice', kind: 'unchecked', text } : { tone: 'plain', kind: 'info', text };
}
