-- Up Migration

-- One byte of a hash of the report and the flagger's public address: enough to notice the same address again,
-- and shared by millions of others. Null for a private address and for earlier flags.
ALTER TABLE report_flags ADD COLUMN address_byte smallint, ADD UNIQUE (report_id, address_byte);
