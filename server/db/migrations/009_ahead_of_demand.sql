-- Up Migration

-- When a wait was set. One that was set in the future, by a clock that ran ahead, is over.
ALTER TABLE jobs ADD COLUMN scheduled_at timestamptz NOT NULL DEFAULT 'epoch';
ALTER TABLE budget_pauses ADD COLUMN began_at timestamptz NOT NULL DEFAULT 'epoch';

-- Whether a job that this one follows has run since it last began.
ALTER TABLE jobs ADD COLUMN woken boolean NOT NULL DEFAULT false;
