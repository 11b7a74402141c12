// River lines and outlines (NHDPlus V2) from the USGS fabric, an OGC API Features service.
import { z } from 'zod';
import { SECOND } from '../../rules/time.js';
import { FeedError } from '../lib/errors.js';
import { linesSchema, polygonsSchema } from './geoJson.js';
import { rowsThatFit, uncheckedRows } from './rows.js';

export const FABRIC_SERVICE = 'The USGS river map';

const PAGE_SIZE = 500;
const MAX_PAGES = 40;
const TIMEOUT = 20 * SECOND;
const SQ_KM_PER_SQ_MI = 2.589988;
const NOT_RIVERS = ['Pipeline', 'Coastline'];
const WIDE_RIVER = 'StreamRiver';
const LAKES = ['LakePond', 'Reservoir'];

const pageSchema = z.object({ features: uncheckedRows, numberMatched: z.number() });

// The feed writes a missing number as null, 0 or a negative code, and a missing name as one space.
const amount = z
  .number()
  .nullish()
  .transform((value) => (value > 0 ? value : null));
const name = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

const collection = (id, geometry, properties) => ({
  id,
  fields: Object.keys(properties).join(','),
  rowSchema: z.object({ geometry, properties: z.object(properties) }),
});

const AREAS = collection('nhdarea', polygonsSchema, { ftype: z.string() });
const WATERBODIES = collection('nhdwaterbody', polygonsSchema, { ftype: z.string(), onoffnet: amount });
const FLOWLINES = collection('nhdflowline_network', linesSchema, {
  gnis_name: name,
  ftype: z.string(),
  streamorde: amount,
  levelpathi: amount,
  hydroseq: amount,
  dnhydroseq: amount,
  totdasqkm: amount,
  divdasqkm: amount,
  wbareatype: name,
});

const isRiver = ({ properties }) => !NOT_RIVERS.includes(properties.ftype);
const isWideRiver = ({ properties }) => properties.ftype === WIDE_RIVER;
const isDammedReach = ({ properties }) => LAKES.includes(properties.ftype) && properties.onoffnet === 1;

/** A reach names the kind of water that it runs through, which shows when an empty list of outlines is wrong. */
const lacksOutlines = (lines, outlines, kinds) =>
  outlines.rows.length === 0 && lines.rows.some(({ properties }) => kinds.includes(properties.wbareatype));

function toReaches({ geometry, properties }) {
  // By total area, a side channel drains as much as the river that it leaves, and would win its gauge.
  const drainageSqKm = properties.divdasqkm ?? properties.totdasqkm;
  return geometry.map((part) => ({
    name: properties.gnis_name,
    order: properties.streamorde ?? 1,
    levelPath: properties.levelpathi,
    id: properties.hydroseq,
    nextId: properties.dnhydroseq,
    drainageSqMi: drainageSqKm && drainageSqKm / SQ_KM_PER_SQ_MI,
    positions: part,
  }));
}

export function createFabric({ baseUrl, feedClient, allowance }) {
  /** Pages by offset, so a `next` link is never followed. Anything short of the whole answer fails. */
  async function readFeatures({ id, fields }, query) {
    const features = [];
    for (let pages = 0; pages < MAX_PAGES; pages++) {
      const params = { f: 'json', ...query, properties: fields, limit: PAGE_SIZE, offset: features.length };
      const page = await feedClient.getJson(
        `${baseUrl}/collections/${id}/items?${new URLSearchParams(params)}`,
        {
          service: FABRIC_SERVICE,
          allowance,
          timeoutMs: TIMEOUT,
          retries: 1,
          schema: pageSchema,
        },
      );
      features.push(...page.features);
      if (features.length >= page.numberMatched) return features;
      if (page.features.length === 0 || page.numberMatched > MAX_PAGES * PAGE_SIZE) break;
    }
    throw new FeedError(FABRIC_SERVICE, 'malformed', { detail: 'its pages do not add up' });
  }

  async function readRows(source, query) {
    const features = await readFeatures(source, query);
    // A row that comes on two pages has taken the place of another.
    const distinct = new Map(features.map((feature, index) => [feature?.id ?? `row ${index}`, feature]));
    const rows = rowsThatFit(source.rowSchema, [...distinct.values()]);
    return { rows, lost: features.length - rows.length };
  }

  /**
   * The water that touches `box`: `reaches` with their `positions` running downstream to the reach `nextId`,
   * `outlines` as lists of rings, and the count of `lostRows`, which could not be read or did not come.
   */
  async function readWater(box, { minOrder, withOutlines }) {
    const bbox = box.map((degrees) => degrees.toFixed(5)).join(',');
    const readOutlines = (source) => (withOutlines ? readRows(source, { bbox }) : { rows: [], lost: 0 });
    const [lines, areas, waterbodies] = await Promise.all([
      readRows(FLOWLINES, minOrder > 1 ? { bbox, filter: `streamorde > ${minOrder - 1}` } : { bbox }),
      readOutlines(AREAS),
      readOutlines(WATERBODIES),
    ]);
    const outlined = [...areas.rows.filter(isWideRiver), ...waterbodies.rows.filter(isDammedReach)];
    const isShort = lacksOutlines(lines, areas, [WIDE_RIVER]) || lacksOutlines(lines, waterbodies, LAKES);
    return {
      reaches: lines.rows.filter(isRiver).flatMap(toReaches),
      outlines: outlined.flatMap(({ geometry }) => geometry),
      lostRows: lines.lost + areas.lost + waterbodies.lost + (withOutlines && isShort ? 1 : 0),
    };
  }

  return { readWater };
}
