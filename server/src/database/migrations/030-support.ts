export const sql = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Lower case without accents. unaccent() is not immutable, so a generated column cannot use it.
CREATE FUNCTION normalize_person_name(name text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(normalize(name, NFD), '[\\u0300-\\u036f]', '', 'g'));
ALTER TABLE users ADD search_name text GENERATED ALWAYS AS (normalize_person_name(name)) STORED;
CREATE INDEX users_name_search ON users USING gin (search_name gin_trgm_ops);
CREATE INDEX users_phone_search ON users USING gin (phone gin_trgm_ops);
CREATE INDEX users_newest ON users (created_at, id);
CREATE INDEX driver_profiles_plate_search ON driver_profiles USING gin (replace(plate, '-', '') gin_trgm_ops);

CREATE INDEX trips_live ON trips (requested_at, id)
  WHERE status IN ('requested', 'accepted', 'arrived', 'in_progress');
-- Queries use this index only while its ratio equals RULES.highFareRatio.
CREATE INDEX trips_high_fare ON trips (requested_at, id)
  WHERE fare_final_mxn > fare_estimate_mxn * 1.5 AND NOT fare_voided;

CREATE INDEX reports_open ON reports ((category <> 'safety'), created_at, id) WHERE status = 'open';
CREATE INDEX reports_resolved ON reports (resolved_at, id) WHERE status = 'resolved';

ALTER TABLE audit_entries
  ADD sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  ADD counterpart_id uuid REFERENCES users;
CREATE INDEX audit_entries_counterpart ON audit_entries (counterpart_id);
CREATE INDEX audit_entries_agent ON audit_entries (agent_id, sequence);
`;
