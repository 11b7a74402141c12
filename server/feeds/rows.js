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
