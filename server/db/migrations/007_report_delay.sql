-- Up Migration

-- How long the report waited on its phone for a signal.
ALTER TABLE reports ADD COLUMN delay_seconds integer NOT NULL DEFAULT 0;
