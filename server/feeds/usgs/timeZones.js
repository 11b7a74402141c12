// USGS names a site's standard time, and says apart whether it keeps daylight saving.
const WITH_DAYLIGHT_SAVING = {
  EST: 'America/New_York',
  CST: 'America/Chicago',
  MST: 'America/Denver',
  PST: 'America/Los_Angeles',
  AKST: 'America/Anchorage',
};

const ALL_YEAR = {
  AST: 'America/Puerto_Rico',
  EST: 'Etc/GMT+5',
  CST: 'Etc/GMT+6',
  MST: 'America/Phoenix',
  PST: 'Etc/GMT+8',
  AKST: 'Etc/GMT+9',
  HST: 'Pacific/Honolulu',
  SST: 'Pacific/Pago_Pago',
  GST: 'Pacific/Guam',
  ChST: 'Pacific/Guam',
};

/** The IANA name, or null. */
export const timeZoneOf = (abbreviation, daylightSaving) =>
  (daylightSaving ? WITH_DAYLIGHT_SAVING[abbreviation] : null) ?? ALL_YEAR[abbreviation] ?? null;
