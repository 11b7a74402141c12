-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  author_hash text NOT NULL,
  site_id text,
  area_lat double precision NOT NULL,
  area_lon double precision NOT NULL,
  area_label text NOT NULL,
  clarity text CHECK (clarity IN ('clear', 'muddy')),
  surface text CHECK (surface IN ('glassy', 'choppy')),
  level text CHECK (level IN ('rising', 'dropping')),
  debris boolean NOT NULL,
  crowds boolean NOT NULL,
  wadeable boolean NOT NULL,
  weather jsonb,
  cfs double precision,
  height_ft double precision,
  flag_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reports (site_id, created_at);
CREATE INDEX ON reports (area_lon, area_lat);
CREATE INDEX ON reports (author_hash);
CREATE INDEX ON reports (created_at);

-- All that is left of a deleted report, for a day: it still counts toward its author's limits.
CREATE TABLE deleted_reports (
  id uuid PRIMARY KEY,
  author_hash text NOT NULL,
  site_id text,
  area_lat double precision NOT NULL,
  area_lon double precision NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON deleted_reports (author_hash);

CREATE TABLE report_flags (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  flagger_hash text NOT NULL,
  PRIMARY KEY (report_id, flagger_hash)
);

CREATE TABLE area_weather (
  kind text NOT NULL,
  area_lat double precision NOT NULL,
  area_lon double precision NOT NULL,
  answer jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (kind, area_lat, area_lon)
);
