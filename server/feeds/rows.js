import { z } from 'zod';

/** A list whose rows are checked one by one, so that a bad one costs only itself. */
export const readableRows = (rowSchema) =>
  z.array(z.unknown()).transform((rows) => rows.flatMap((row) => rowSchema.safeParse(row).data ?? []));
