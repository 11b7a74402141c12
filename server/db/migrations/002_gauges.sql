-- Up Migration

-- Who publishes gauges. `revision` grows with every change that the map would show.
CREATE TABLE gauge_sources (
  source text PRIMARY KEY,
  catalog_fetched_at timestamptz NOT NULL,
  latest_fetched_at timestamptz,
  -- Since when latest values have been fetched with no outage.
  unbroken_since timestamptz,
  revision bigint NOT NULL DEFAULT 0
);

-- Every river site in a source's catalog, live or not.
CREATE TABLE gauges (
  site_id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  state_cd text,
  time_zone text,
  drainage_sq_mi double precision,
  -- {param: [sensor id]}, the preferred first.
  sensor_ids json NOT NULL,
  listed_at timestamptz NOT NULL
);

-- The one sensor that stands for a gauge's flow, and the one for its height.
CREATE TABLE sensors (
  site_id text COLLATE "C" NOT NULL REFERENCES gauges ON DELETE CASCADE,
  param text NOT NULL,
  sensor_id text NOT NULL,
  -- Its last 6 hours, as [[epoch ms, value, status]].
  recent json NOT NULL,
  -- {t, value, status, earlier}, worked out from `recent`.
  summary json NOT NULL,
  -- Whether `recent` lacks readings that the source may have.
  has_gap boolean NOT NULL,
  PRIMARY KEY (site_id, param)
);

-- The newest reading of each hour, as {hour: [epoch ms, value]}. Days and hours count from 1970.
CREATE TABLE hourly_readings (
  sensor_id text COLLATE "C" NOT NULL,
  day integer NOT NULL,
  hours jsonb NOT NULL,
  PRIMARY KEY (sensor_id, day)
);

-- Flow percentiles, as {'MM-DD': {p25, p50, p75}}.
CREATE TABLE normals (
  site_id text COLLATE "C" PRIMARY KEY REFERENCES gauges ON DELETE CASCADE,
  days jsonb NOT NULL,
  -- How many doubtfully short answers have come in a row. Each doubles the wait for the next try.
  short_answers integer NOT NULL,
  due_at timestamptz NOT NULL
);

CREATE TABLE charts (
  site_id text COLLATE "C" NOT NULL REFERENCES gauges ON DELETE CASCADE,
  -- 'live' for the last 14 days, else a past window's first date and length.
  period text NOT NULL,
  -- {param: sensor id}
  sensor_ids json NOT NULL,
  -- {start, flow, height, temperature, provisional}
  slots json NOT NULL,
  fetched_at timestamptz NOT NULL,
  -- When a view has it fetched whole again.
  due_at timestamptz NOT NULL,
  viewed_at timestamptz NOT NULL,
  PRIMARY KEY (site_id, period)
);
