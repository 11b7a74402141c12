import express from 'express';
import { z } from 'zod';
import { StartError } from './startError.js';

const address = (fallback) =>
  z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .transform((url) => url.replace(/\/+$/, ''))
    .default(fallback);

function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).refine((n) => Number.isInteger(n) && n >= min && n <= max, error);
}

const headerText = (whenMissing) =>
  z.string(whenMissing).regex(/^[ -~]+$/, 'must be plain ASCII on one line');

function expressAccepts(trustProxy) {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

// "true" is refused: it would let any client name its own address and slip the limits.
const trustProxy = z
  .string()
  .transform((text) => (/^(\d+|false)$/.test(text) ? Number(text) || 0 : text))
  .refine(expressAccepts, 'must be the number of proxies in front of the server, or a list of their subnets')
  .default('loopback, linklocal, uniquelocal');

const fingerprints = z
  .string()
  .transform((text) => text.toUpperCase().split(/[\s,]+/))
  .refine(
    (list) => list.every((print) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(print)),
    'must be SHA-256 fingerprints such as AB:CD:…, with commas between them',
  );

const DATABASE_EXAMPLE = 'a PostgreSQL address such as postgres://user:password@localhost:5432/creekword';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(`is required: ${DATABASE_EXAMPLE}`)
    .regex(/^postgres(ql)?:\/\//, `must be ${DATABASE_EXAMPLE}`),
  PORT: wholeNumber(0, 65535).default(3000),
  USGS_API_KEY: headerText('is required: get a free key at https://api.waterdata.usgs.gov/signup/'),
  FILL: z.enum(['country', 'asked'], 'must be country or asked').default('country'),
  USGS_URL: address('https://api.waterdata.usgs.gov'),
  FABRIC_URL: address('https://api.water.usgs.gov/fabric/pygeoapi'),
  NLDI_URL: address('https://api.water.usgs.gov/nldi'),
  WEATHER_URL: address('https://api.open-meteo.com'),
  WEATHER_API_KEY: headerText().optional(),
  NWPS_URL: address('https://api.water.noaa.gov/nwps/v1'),
  NWPS_GAUGES_CSV_URL: address(
    'https://water.noaa.gov/resources/downloads/reports/nwps_all_gauges_report.csv',
  ),
  NWS_URL: address('https://api.weather.gov'),
  CODWR_URL: address('https://dwr.state.co.us/Rest/GET/api/v2'),
  CODWR_API_KEY: headerText().optional(),
  USACE_URL: address('https://water.usace.army.mil/cda/reporting'),
  PUSH_URL: address('https://exp.host/--/api/v2/push'),
  EXPO_ACCESS_TOKEN: headerText().optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be a team id and a bundle id, such as A1B2C3D4E5.app.creekword')
    .optional(),
  ANDROID_CERT_SHA256: fingerprints.optional(),
  CONTACT: headerText().optional(),
  TRUST_PROXY: trustProxy,
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(600),
  NOTICE: z.string().optional(),
});

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

/**
 * The checked settings, named in camelCase (`USGS_API_KEY` is `usgsApiKey`), and null where unset.
 * Throws one StartError that lists every fault.
 */
export function readSettings(env, { requireUsgsKey = true, requireDatabase = true } = {}) {
  const schema = environmentSchema.partial({ USGS_API_KEY: !requireUsgsKey, DATABASE_URL: !requireDatabase });
  const names = Object.keys(schema.shape);
  const given = names.map((name) => [name, String(env[name] ?? '').trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map((issue) => `  ${issue.path[0]} ${issue.message}`);
    throw new StartError(['Fix these settings, in the environment or in .env:', ...faults].join('\n'));
  }
  return Object.fromEntries(names.map((name) => [camelCase(name), data[name] ?? null]));
}
