-- Up Migration

-- NOAA's river stations that are in service, those that it shares with USGS included.
CREATE TABLE noaa_stations (
  lid text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  state_cd text,
  time_zone text,
  -- The USGS site number that NOAA gives for it, without leading zeros.
  usgs_number text,
  listed_at timestamptz NOT NULL
);
CREATE INDEX ON noaa_stations (lat);

-- What an outside service last said of a gauge: its forecast, its alerts, the sites upstream and so on.
CREATE TABLE gauge_lookups (
  site_id text COLLATE "C" NOT NULL REFERENCES gauges ON DELETE CASCADE,
  kind text NOT NULL,
  -- JSON's null when the service has nothing for the gauge.
  answer json NOT NULL,
  fetched_at timestamptz NOT NULL,
  PRIMARY KEY (site_id, kind)
);
