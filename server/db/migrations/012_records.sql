-- Up Migration

-- Each gauge's daily mean flows, one for each day from `start`, and its annual peaks. The approved days are
-- kept apart from the provisional ones after them, so that a day's update does not rewrite a century.
CREATE TABLE records (
  site_id text PRIMARY KEY,
  -- What the network last said that the record is made of. The days follow once those have been read.
  series_ids text[] NOT NULL,
  series_start date,
  peaks jsonb NOT NULL,
  described_at timestamptz NOT NULL,
  start date,
  approved real[] NOT NULL DEFAULT '{}',
  approved_days integer NOT NULL DEFAULT 0,
  provisional real[] NOT NULL DEFAULT '{}',
  fetched_at timestamptz,
  fetched_whole_at timestamptz,
  tried_at timestamptz,
  -- How many answers in a row have lacked most of the stored days.
  short_answers integer NOT NULL DEFAULT 0
);
