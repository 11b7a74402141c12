import { z } from 'zod';

/** An ISO time on the wire, epoch milliseconds once parsed. */
export const wireTime = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

/** The bare number for USGS, `AGENCY-number` for others. */
export const siteIdSchema = z
  .string()
  .regex(/^(\d{8,15}|[A-Z][A-Z0-9]{1,7}-[A-Za-z0-9]{1,20})$/, 'must be a site number such as 01646500');

/** The operator's line that gauge answers carry. */
export const noticeSchema = z.string().nullable().default(null);

/** One of `words` in an answer. A word that a later server adds costs this field alone. */
export const wordOr = (words, fallback) =>
  z
    .unknown()
    .default(fallback)
    .transform((word) => (words.includes(word) ? word : fallback));
