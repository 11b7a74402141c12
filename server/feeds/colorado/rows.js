// The rows of Colorado's answers: stations, their readings, and their daily means.
import { z } from 'zod';
import { toReading, toReadingOrAbsent } from '../../../rules/gauges/qualifiers.js';
import { isPossible } from '../../../rules/parameters.js';
import { DAY } from '../../../rules/time.js';
import { zoneNamed } from '../../lib/zones.js';
import { degrees, maybe } from '../rows.js';
import { toUsgsNumber } from '../usgs/ids.js';

export const TIME_ZONE = 'America/Denver';
export const PARAMETER_CODES = { flow: 'DISCHRG', height: 'GAGE_HT' };

const UNITS = { flow: 'cfs', height: 'ft' };
const NO_DATA = [-888, -999];

// E and B say that the water is above or below all that the rating table can turn into a flow.
const QUALIFIER_BY_FLAG = new Map(
  Object.entries({
    E: 'FLOOD',
    Fld: 'FLOOD',
    B: 'BLWMIN',
    M: 'RATINGDEV',
    Rat: 'RATINGDEV',
    e: 'ESTIMATED',
    Ice: 'ICE',
    Bkw: 'BACKWATER',
    Eqp: 'EQUIP',
    Mnt: 'MAINT',
    Ssn: 'SEASONAL',
    Dry: 'DRY',
    ZFl: 'ZEROFLOW',
    Dis: 'DISCONTINUED',
  }),
);

// Laterals and reservoir works are typed "Stream Gage" too, and only their names give them away.
const WORKS =
  /\b(ditch|canal|lateral|reservoir|lake|pond|(in|out)(let|flow)|(head)?gate|aug(mentation)?|flume|drain|return|tunnel|pipeline|bypass|diversion|spillway|wasteway|well|weir|pump|irrigation)\b(?! (creek|fork|gulch))/i;
const RUNNING_WATER = /\b(river|rio|creek|fork|gulch|arroyo|wash)\b/i;
const PLACE = / (at|@|near|nr|above|abv|below|blw|upstream|downstream)\b.*/i;

export function namesRiver(name) {
  const water = name.replace(PLACE, '');
  return !WORKS.test(water) && (RUNNING_WATER.test(water) || water !== name);
}

const offsetAt = zoneNamed(TIME_ZONE);

/** Most times are Denver's clock time with no offset. November's repeated hour is listed once, and is the first. */
export function parseTime(text) {
  const iso = text.replace(' ', 'T');
  if (/(Z|[+-]\d\d:\d\d)$/.test(iso)) return Date.parse(iso);
  const clock = Date.parse(`${iso}Z`);
  if (Number.isNaN(clock)) return NaN;
  const [earlier, later] = [clock - DAY, clock + DAY].map((time) => clock - offsetAt(time));
  return earlier + offsetAt(earlier) === clock ? earlier : later;
}

/** "03-14-2021", in Denver. */
export const formatDate = (time) =>
  new Date(time + offsetAt(time)).toISOString().replace(/^(\d+)-(\d\d-\d\d).*/, '$2-$1');

const time = z.string().transform(parseTime).pipe(z.number());
const abbrev = z.string().regex(/^[A-Za-z0-9]{1,20}$/);
const flags = { flagA: maybe(z.string()), flagB: maybe(z.string()) };

function valueOf(param, number, unit) {
  const isInUnit = (unit?.toLowerCase() ?? UNITS[param]) === UNITS[param];
  return number !== null && !NO_DATA.includes(number) && isInUnit && isPossible(param, number)
    ? number
    : null;
}

export function readingOf(param, { measDateTime, measValue, measUnit, flagA, flagB }) {
  const value = valueOf(param, measValue, measUnit);
  // A number above the rating is the least that the flow can be.
  const qualifier = flagB === 'E' && value !== null ? 'GREATERTHAN' : QUALIFIER_BY_FLAG.get(flagB);
  return toReading(measDateTime, value, qualifier && [qualifier], flagA !== 'A');
}

export const readingSchema = z.object({
  abbrev,
  measDateTime: time,
  measValue: z.number().nullable(),
  measUnit: maybe(z.string()),
  ...flags,
});

const DAY_FIELDS = {
  abbrev,
  measDate: z.string().regex(/^\d{4}-\d\d-\d\d/),
  measUnit: maybe(z.string()),
};

export const dailyMeanSchema = z
  .object({ ...DAY_FIELDS, value: z.number() })
  .refine(({ value, measUnit }) => valueOf('flow', value, measUnit) !== null);

/** The mean of `measCount` readings that nobody has reviewed. One under ice or off the rating is left out. */
export const sensorMeanSchema = z
  .object({ ...DAY_FIELDS, measValue: z.number().nonnegative(), measCount: z.number(), ...flags })
  .transform((row) => ({ ...row, ...readingOf('flow', row) }))
  .refine(({ value, qualifiers }) => value !== null && qualifiers.every((word) => word === 'ESTIMATED'));

/** A river's station, with its `latest` flow and height. USGS's own are only relayed here, and are left out. */
export const stationSchema = z
  .object({
    abbrev,
    stationName: z.string().trim().refine(namesRiver),
    stationType: z.literal('Stream Gage'),
    parameter: z.literal(PARAMETER_CODES.flow),
    dataSourceAbbrev: maybe(z.string()).refine((source) => source !== 'USGS'),
    latitude: degrees(90),
    longitude: degrees(180),
    usgsStationId: maybe(z.string()),
    drainArea: maybe(z.number().positive()),
    measDateTime: maybe(time),
    measValue: maybe(z.number()),
    stage: maybe(z.number()),
    units: maybe(z.string()),
    ...flags,
  })
  .transform((row) => ({
    abbrev: row.abbrev,
    name: row.stationName,
    lat: row.latitude,
    lon: row.longitude,
    drainageSqMi: row.drainArea,
    usgsNumber: toUsgsNumber(row.usgsStationId),
    latest: row.measDateTime && {
      flow: readingOf('flow', { ...row, measUnit: row.units }),
      height: toReadingOrAbsent(row.measDateTime, valueOf('height', row.stage)),
    },
  }));
