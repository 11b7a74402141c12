-- Up Migration

-- Which of a state's days have been read from USGS into hourly_readings.
CREATE TABLE history_loads (
  state_cd text NOT NULL,
  day integer NOT NULL,
  loaded_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (state_cd, day)
);
