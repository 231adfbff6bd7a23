export const sql = `
CREATE TABLE travel_time_factors (
  hour_of_week smallint PRIMARY KEY CHECK (hour_of_week BETWEEN 0 AND 167),
  factor double precision NOT NULL,
  trip_count integer NOT NULL
);

ALTER TABLE share_links ADD COLUMN passenger_location point, ADD COLUMN passenger_seen_at timestamptz;
CREATE UNIQUE INDEX share_links_one_live_per_creator ON share_links (trip_id, created_by)
  WHERE expires_at IS NULL;
`;
