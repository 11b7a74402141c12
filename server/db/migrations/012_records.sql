-- Each gauge's daily mean flows, one for each day from `start`, and its annual peaks. The approved days are
-- kept apart from the provisional ones after them, so that a day's update does not rewrite a century.
CREATE TABLE records (
  site_id text PRIMARY KEY,
  series_ids text[] NOT NULL,
  start date,
  peaks jsonb NOT NULL,
  described_at timestamptz NOT NULL,
  approved real[] NOT NULL DEFAULT '{}',
  approved_days integer NOT NULL DEFAULT 0,
  provisional real[] NOT NULL DEFAULT '{}',
  fetched_at timestamptz,
  tried_at timestamptz
);
