export const sql = `
CREATE TABLE share_links (
  token text PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  expires_at timestamptz
);
CREATE INDEX share_links_trip ON share_links (trip_id);

CREATE TABLE ratings (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  from_user uuid NOT NULL REFERENCES users,
  to_user uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  created_at timestamptz NOT NULL,
  UNIQUE (trip_id, from_user)
);
CREATE INDEX ratings_recipient ON ratings (to_user);
CREATE INDEX ratings_author ON ratings (from_user);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  reporter_id uuid NOT NULL REFERENCES users,
  source text NOT NULL CHECK (source IN ('form', 'safety_alert', 'unpaid_fare', 'stuck_trip', 'started_after_cancellation')),
  category text NOT NULL CHECK (category IN ('safety', 'route', 'fare', 'conduct', 'vehicle', 'other')),
  text text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  resolution_note text,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX reports_trip ON reports (trip_id);
CREATE INDEX reports_reporter ON reports (reporter_id, created_at);
CREATE INDEX reports_queue ON reports (status, created_at);
CREATE UNIQUE INDEX reports_one_open_per_source ON reports (trip_id, reporter_id, source)
  WHERE source <> 'form' AND status = 'open';

CREATE TABLE blocked_pairs (
  passenger_id uuid NOT NULL REFERENCES users,
  driver_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (passenger_id, driver_id)
);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  sender_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX chat_messages_trip ON chat_messages (trip_id, created_at);

CREATE TABLE saved_places (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('home', 'work', 'other')),
  label text,
  address text NOT NULL,
  location point NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX saved_places_user ON saved_places (user_id);
CREATE UNIQUE INDEX saved_places_one_per_kind ON saved_places (user_id, kind) WHERE kind <> 'other';

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES users,
  subject_id uuid REFERENCES users,
  action text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_subject ON audit_entries (subject_id, created_at);
`;
