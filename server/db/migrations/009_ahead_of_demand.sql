-- Up Migration

-- When a wait was set. One that was set in the future, by a clock that ran ahead, is over.
ALTER TABLE jobs ADD COLUMN scheduled_at timestamptz NOT NULL DEFAULT 'epoch';
ALTER TABLE budget_pauses ADD COLUMN began_at timestamptz NOT NULL DEFAULT 'epoch';

-- Whether a job that this one follows has run since it last began.
ALTER TABLE jobs ADD COLUMN woken boolean NOT NULL DEFAULT false;

-- What an outside service last said: the country's alerts, a station's forecast, a cell's rain and so on.
CREATE TABLE lookups (
  kind text COLLATE "C" NOT NULL,
  key text COLLATE "C" NOT NULL,
  -- JSON's null when the service has nothing.
  value json NOT NULL,
  fetched_at timestamptz NOT NULL,
  -- Tells one value from another without reading it.
  tag text,
  PRIMARY KEY (kind, key)
);
DROP TABLE area_weather;

-- What NOAA's regional lists last said of each station.
CREATE TABLE noaa_statuses (
  lid text COLLATE "C" PRIMARY KEY,
  -- {observed, category, categoryAt, crest, crestCategory, crestAt}
  status json NOT NULL,
  fetched_at timestamptz NOT NULL,
  revision bigserial
);
CREATE INDEX ON noaa_statuses (revision);

-- Tiles from before lines had their drainage areas count as never checked, and are served until they are renewed.
ALTER TABLE river_tiles
  DROP COLUMN due_at,
  ADD COLUMN level_paths double precision[] NOT NULL DEFAULT '{}',
  ADD COLUMN checked_at timestamptz NOT NULL DEFAULT 'epoch',
  -- How many checks in a row gave an empty, partial or poorer tile.
  ADD COLUMN doubts integer NOT NULL DEFAULT 0;

-- The name of the river that each level path ends in.
CREATE TABLE river_mouths (
  level_path double precision PRIMARY KEY,
  into_name text NOT NULL
);
