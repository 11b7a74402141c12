-- Up Migration

-- How a site's readings compare with those of the gauge that it may be. domain/networks/comparison.js describes it.
ALTER TABLE gauges ADD COLUMN comparison json;
