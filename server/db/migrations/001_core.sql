-- Up Migration

CREATE TABLE jobs (
  name text PRIMARY KEY,
  due_at timestamptz NOT NULL,
  succeeded_at timestamptz,
  failures integer NOT NULL DEFAULT 0
);

-- One row per request to an outside service, kept for as long as its quota looks back.
CREATE TABLE budget_requests (
  service text NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON budget_requests (service, sent_at);

CREATE TABLE budget_pauses (
  service text PRIMARY KEY,
  ends_at timestamptz NOT NULL
);
