// What NOAA's document about one gauge says of its floods: their levels, past crests and impacts.
import { z } from 'zod';
import { FLOOD_STAGES } from '../../../rules/outlook/schemas.js';
import { wireTime } from '../../../rules/schemas.js';
import { DAY, utcDate } from '../../../rules/time.js';
import { readableRows } from '../rows.js';
import { measure } from './points.js';
import { lidSchema } from './stations.js';

const NO_CREST_STAGE = -0.999;

const maybeNumber = z.number().nullable().catch(null);

const heightOf = (number, unit) => measure(number, unit).height ?? null;

// A missing flow is also written as 0 or -1.
const flowOf = (number, unit) => (number > 0 ? (measure(number, unit).flow ?? null) : null);

/** Null if there are none, or if a slip of the pen has put them out of order. */
function toLevels(levelAt) {
  const known = FLOOD_STAGES.map(levelAt).filter((level) => level !== null);
  if (known.length === 0 || known.some((level, index) => level < known[index - 1])) return null;
  return Object.fromEntries(FLOOD_STAGES.map((name) => [name, levelAt(name)]));
}

const thresholdSchema = z.object({ stage: maybeNumber, flow: maybeNumber });

const crestSchema = z.object({
  occurredTime: wireTime,
  stage: maybeNumber,
  flow: maybeNumber,
  olddatum: z.boolean().catch(true),
});

const floodSchema = z.object({
  stageUnits: z.string(),
  flowUnits: z.string().catch(''),
  categories: z.object(Object.fromEntries(FLOOD_STAGES.map((name) => [name, thresholdSchema]))),
  crests: z.object({ historic: readableRows(crestSchema) }).catch({ historic: [] }),
  impacts: readableRows(z.object({ stage: z.number(), statement: z.string().trim().min(1) })).catch([]),
});

function toRecord({ stageUnits, flowUnits, categories, crests, impacts }) {
  const floodStages = toLevels((name) => heightOf(categories[name].stage, stageUnits));
  const floodFlows = toLevels((name) => flowOf(categories[name].flow, flowUnits));

  const toCrest = ({ occurredTime, stage, flow, olddatum }) => ({
    date: utcDate(occurredTime),
    // Midnight stands for a date without a time.
    at: occurredTime % DAY === 0 ? null : occurredTime,
    heightFt: stage === NO_CREST_STAGE ? null : heightOf(stage, stageUnits),
    flowCfs: flowOf(flow, flowUnits),
    oldDatum: olddatum,
  });

  // Where floods are defined by flow alone, an impact's "stage" is a flow too.
  const byFlow = floodFlows !== null && floodStages === null;
  const toImpact = ({ stage, statement }) => ({
    heightFt: byFlow ? null : heightOf(stage, stageUnits),
    flowCfs: byFlow ? flowOf(stage, flowUnits) : null,
    statement,
  });

  const hasLevel = ({ heightFt, flowCfs }) => heightFt !== null || flowCfs !== null;
  return {
    floodStages,
    floodFlows,
    crests: crests.historic.map(toCrest).filter(hasLevel),
    impacts: impacts.map(toImpact).filter(hasLevel),
  };
}

const NO_RECORD = { floodStages: null, floodFlows: null, crests: [], impacts: [] };

/** Heights are in feet on NOAA's own datum, and flows in cfs. */
export const floodRecordSchema = z
  .object({ lid: lidSchema, flood: floodSchema.transform(toRecord).nullish() })
  .transform(({ flood }) => flood ?? NO_RECORD);
