export const sql = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

CREATE TABLE road_versions (
  id uuid PRIMARY KEY,
  imported_at timestamptz NOT NULL
);

CREATE TABLE road_segments (
  name text,
  road_class text NOT NULL,
  geometry path NOT NULL,
  bounds box NOT NULL
);
CREATE INDEX road_segments_bounds ON road_segments USING gist (bounds);

CREATE TABLE addresses (
  kind text NOT NULL,
  name text NOT NULL,
  area text,
  location point NOT NULL,
  terms tsvector NOT NULL
);
CREATE INDEX addresses_terms ON addresses USING gin (terms);
CREATE INDEX addresses_location ON addresses USING gist (location);
CREATE INDEX addresses_area_location ON addresses USING gist (location) WHERE kind = 'area';
`;
