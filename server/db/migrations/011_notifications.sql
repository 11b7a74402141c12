-- Up Migration

-- One row for each install that has a notification turned on. Rows are rewritten as rivers cross, so pages keep room.
CREATE TABLE subscriptions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash text NOT NULL UNIQUE,
  token text NOT NULL UNIQUE,
  time_zone text NOT NULL,
  units json NOT NULL,
  gauges json NOT NULL,
  site_ids text[] NOT NULL,
  -- What has been told, and what may fire next. rules/notifications/firing.js describes it.
  state json NOT NULL,
  -- Judged at every pass, whether or not its rivers have changed.
  is_waiting boolean NOT NULL,
  -- Raised by every write, so that a judgment of an older row is dropped.
  version integer NOT NULL DEFAULT 0,
  launched_on date NOT NULL
) WITH (fillfactor = 70);

-- In the order in which they are sent.
CREATE TYPE push_kind AS ENUM ('warning', 'category', 'level', 'range');

-- The outbox. A push waits here until Expo gives it a ticket, and then until its receipt is read.
CREATE TABLE pushes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  subscription_id integer NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  site_id text NOT NULL,
  kind push_kind NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  queued_at timestamptz NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  tried_at timestamptz,
  ticket text,
  sent_to text
);
CREATE INDEX ON pushes (subscription_id);
CREATE INDEX ON pushes (kind, id) WHERE ticket IS NULL;
CREATE INDEX ON pushes (tried_at) WHERE ticket IS NOT NULL;
