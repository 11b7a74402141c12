// What the Army Corps of Engineers releases from its dams.
import { hash } from 'node:crypto';
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { CORPS, createCorpsFeed } from '../../feeds/corps.js';
import { stateAt } from '../stateAt.js';

const PREFIX = 'USACE-';
const ID_LENGTH = 20;
const HASH_LENGTH = 6;
// The Corps states no limit. This one is our own.
const WINDOWS = [{ ms: HOUR, limit: 1200 }];
const SHARES = { latest: 1, view: 0.9, fill: 0.4 };

/** Phones take up to 20 letters and digits. A code that does not fit as it is ends in a hash of all of it. */
export function siteIdOf({ district, code }) {
  const whole = `${district}${code}`.toUpperCase();
  const plain = whole.replace(/[^A-Z0-9]/g, '');
  if (plain === whole && plain.length <= ID_LENGTH) return PREFIX + plain;
  const tail = hash('sha1', whole).slice(0, HASH_LENGTH).toUpperCase();
  return PREFIX + plain.slice(0, ID_LENGTH - HASH_LENGTH) + tail;
}

const seriesIdOf = (dam, { tsid }) => JSON.stringify([dam.district, dam.code, tsid]);

function toSite(dam) {
  const { lat, lon, usgsNumber, lid } = dam;
  const stateCd = stateAt(dam)?.code ?? null;
  return {
    siteId: siteIdOf(dam),
    lat,
    lon,
    stateCd,
    timeZone: null,
    usgsNumber,
    lid,
    name: [`${dam.name.replace(/,? [A-Z]{2}$/, '')} Release`, stateCd].filter(Boolean).join(', '),
    belowDam: true,
    seriesIds: perParam((param) => dam.series[param].map((series) => seriesIdOf(dam, series)), MAIN_PARAMS),
  };
}

export function createCorps({ settings, feedClient, budget }) {
  const feed = createCorpsFeed({ settings, feedClient });
  const allowances = Object.fromEntries(
    Object.entries(SHARES).map(([priority, share]) => [
      priority,
      budget.allowance({ service: CORPS, windows: WINDOWS, share }),
    ]),
  );

  async function latest() {
    const entriesOf = (dam) =>
      Object.values(dam.series)
        .flat()
        .map((series) => [seriesIdOf(dam, series), series.latest]);
    return { latestById: new Map((await feed.dams(allowances.latest)).flatMap(entriesOf)) };
  }

  async function readings(series, span, priority) {
    const byId = new Map();
    for (const { seriesId, param } of series) {
      const [district, , tsid] = JSON.parse(seriesId);
      const found = await feed.readings({ district, tsid, param }, span, allowances[priority]);
      if (found.length > 0) byId.set(seriesId, found);
    }
    return byId;
  }

  return {
    id: 'corps',
    name: CORPS,
    catalog: async () => (await feed.dams(allowances.latest)).map(toSite),
    latestEveryMs: QUARTER_HOUR,
    latest,
    readings,
    perRequest: { sites: 1, seriesDays: Infinity },
    keptWhole: false,
    allowance: allowances.view,
  };
}
