// A feed's rows are checked one by one, so that a bad one costs only itself.
import { z } from 'zod';

export const uncheckedRows = z.custom(Array.isArray);

export const rowsThatFit = (rowSchema, rows) =>
  rows.map((row) => rowSchema.safeParse(row).data).filter(Boolean);

/** The schema of a list that drops its bad rows. */
export const readableRows = (rowSchema) => uncheckedRows.transform((rows) => rowsThatFit(rowSchema, rows));

/** Readings come in no promised order, and one can come twice. The last at each time is kept. */
export const inTimeOrder = (readings) =>
  readings.sort((a, b) => a.t - b.t).filter((reading, index, all) => reading.t !== all[index + 1]?.t);

/** A side field, which is null when it is missing or odd. */
export const maybe = (schema) => schema.nullable().catch(null);

/** A latitude or longitude. A blank is often written as 0, which is far out at sea either way. */
export const degrees = (limit) =>
  z.coerce.number().refine((value) => value !== 0 && Math.abs(value) <= limit);
