-- Up Migration

CREATE TABLE river_tiles (
  key text PRIMARY KEY,
  fetched_at timestamptz NOT NULL,
  -- The first request after this time fetches the tile again.
  due_at timestamptz NOT NULL,
  partial boolean NOT NULL,
  line_count integer NOT NULL,
  lines json NOT NULL,
  banks json NOT NULL,
  -- With drainage areas, for matching gauges to rivers. Never sent.
  reaches json NOT NULL
);
