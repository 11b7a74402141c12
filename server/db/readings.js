// A row holds a series' day as runs: `[offsetMs, stepMs, values, qualifiers, provisional]` for each stretch of
// evenly spaced readings that share their qualifiers and approval. A usual day is one run.
import { toReading } from '../../rules/gauges/qualifiers.js';
import { DAY } from '../../rules/time.js';
import { batched } from './batched.js';
import { intArray } from './sql.js';

// A longer list has a query of its own, so that no chart waits for a state's week or a refresh.
const MOST_SPANS_SHARED = 32;

export const dayOf = (time) => Math.floor(time / DAY);

export const haveSameQualifiers = (a, b) => a.length === b.length && a.every((word, at) => word === b[at]);

function continues([offset, step, values, qualifiers, provisional], reading, readingOffset) {
  const isInStep = values.length === 1 || readingOffset === offset + step * values.length;
  return (
    isInStep && provisional === reading.provisional && haveSameQualifiers(qualifiers, reading.qualifiers)
  );
}

export function toRuns(day, readings) {
  const runs = [];
  for (const reading of readings) {
    const offset = reading.t - day * DAY;
    const run = runs.at(-1);
    if (run && continues(run, reading, offset)) {
      run[1] ||= offset - run[0];
      run[2].push(reading.value);
    } else {
      runs.push([offset, 0, [reading.value], reading.qualifiers, reading.provisional]);
    }
  }
  return runs;
}

/** Adds the day's readings that are in the span to `readings`, and gives that list. */
export function fromRuns(day, runs, { from, to }, readings = []) {
  for (const [offset, step, values, qualifiers, provisional] of runs) {
    for (let at = 0, t = day * DAY + offset; at < values.length; at++, t += step) {
      if (t >= from && t <= to) readings.push(toReading(t, values[at], qualifiers, provisional));
    }
  }
  return readings;
}

async function readLists(db, lists) {
  const spans = lists.flat();
  const { rows } = await db.query({
    name: 'readings',
    text: `SELECT (
        SELECT json_agg(json_build_array(day, runs) ORDER BY day)::text FROM readings
        WHERE series_key = key AND day BETWEEN first AND last
      ) AS days
      FROM unnest($1::int[], $2::int[], $3::int[]) WITH ORDINALITY AS wanted (key, first, last, n) ORDER BY n`,
    values: [
      spans.map(({ key }) => key),
      spans.map(({ from }) => dayOf(from)),
      spans.map(({ to }) => dayOf(to)),
    ].map(intArray),
  });
  let next = 0;
  const withDays = ({ key, from, to }) => ({ key, from, to, days: rows[next++].days ?? '[]' });
  return lists.map((list) => list.map(withDays));
}

const readList = batched(readLists);

/** Each of `spans`, `[{key, from, to}]`, with its `days` as JSON text, which is cheap to hand to another thread. */
export const readPacked = async (db, spans) =>
  spans.length > MOST_SPANS_SHARED ? (await readLists(db, [spans]))[0] : readList(db, spans);

/** The Readings of one of those, in time order. */
export function unpackReadings(packed) {
  const readings = [];
  for (const [day, runs] of JSON.parse(packed.days)) fromRuns(day, runs, packed, readings);
  return readings;
}

/** A Map from the key of each of `spans` to its Readings. */
export async function readReadings(db, spans) {
  return new Map((await readPacked(db, spans)).map((packed) => [packed.key, unpackReadings(packed)]));
}

/** Whole days, `[{key, day, readings}]`, as `saveDays` takes them. */
export const packDays = (days) =>
  JSON.stringify(days.map(({ key, day, readings }) => ({ key, day, runs: toRuns(day, readings) })));

export async function saveDays(db, packed) {
  await db.query(
    `INSERT INTO readings (series_key, day, runs)
     SELECT * FROM json_to_recordset($1) AS changed (key int, day int, runs json)
     ON CONFLICT (series_key, day) DO UPDATE SET runs = excluded.runs`,
    [packed],
  );
}

export async function deleteReadingsBefore(db, day) {
  await db.query('DELETE FROM readings WHERE day < $1', [day]);
}
