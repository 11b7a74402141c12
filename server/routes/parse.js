import { json } from 'express';
import { z } from 'zod';
import { uuidSchema } from '../../rules/reports/schemas.js';
import { siteIdSchema } from '../../rules/schemas.js';
import { Problem } from '../lib/errors.js';

/** Words for the faults that a schema does not word itself. They follow the field's name. */
function wordFault(issue) {
  if (issue.input === undefined) return 'is required';
  if (issue.code === 'invalid_value') return `must be one of: ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_type') return `must be a single ${issue.expected}`;
  return 'is not valid';
}

/** Parses `req.query`, `req.params` or a body, or throws a 400 that names the field and its fault. */
export function parse(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Parsing with options is twice as slow, so only bad input pays for its wording.
  const [{ path, message }] = schema.safeParse(input, { error: wordFault }).error.issues;
  throw new Problem('badInput', `${path.join('.') || 'The request'} ${message}.`);
}

// Number() alone would read '' as 0 and '0x10' as 16.
const toNumber = (text) => (/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text.trim()) ? Number(text) : NaN);

const numberWhere = (isAllowed, message) => z.string().transform(toNumber).refine(isAllowed, message);

const numberParam = (min, max) =>
  numberWhere((n) => n >= min && n <= max, `must be a number from ${min} to ${max}`);

export const integerParam = (min, max) =>
  numberWhere(
    (n) => Number.isInteger(n) && n >= min && n <= max,
    `must be a whole number from ${min} to ${max}`,
  );

export const bboxParam = z
  .string()
  .transform((text) => text.split(',').map(toNumber))
  .refine(
    (box) => box.length === 4 && box.every(Number.isFinite),
    'must be four numbers: west,south,east,north',
  )
  .refine(
    ([west, , east]) => Math.abs(west) <= 180 && Math.abs(east) <= 180,
    'must have longitudes from -180 to 180',
  )
  .refine(
    ([, south, , north]) => Math.abs(south) <= 90 && Math.abs(north) <= 90,
    'must have latitudes from -90 to 90',
  )
  .refine(([, south, , north]) => south <= north, 'must not have south above north');

export const pointQuery = z.object({ lat: numberParam(-90, 90), lon: numberParam(-180, 180) });

export const siteParams = z.object({ siteId: siteIdSchema });

/** Gives `req => key`, for the UUID in a header. */
export function keyInHeader(name) {
  const schema = z.object({ [name]: uuidSchema });
  return (req) => parse(schema, { [name]: req.get(name) })[name];
}

/** Middleware that reads a JSON body into `req.body`. */
export function jsonBodyUpTo(kilobytes) {
  // Every body is JSON, so one sent without its Content-Type is read all the same.
  const readJson = json({ limit: `${kilobytes}kb`, type: () => true });
  return (req, res, next) =>
    readJson(req, res, (error) => {
      if (!error) next();
      else if (error.status === 413) next(new Problem('tooLarge', `The body is over ${kilobytes} kB.`));
      else next(new Problem('badInput', 'The body must be a JSON object, in UTF-8.'));
    });
}

export const jsonBody = jsonBodyUpTo(8);
