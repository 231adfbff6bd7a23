export const sql = `
ALTER TABLE reports
  ADD COLUMN request_key uuid,
  ADD COLUMN on_call_mail_due_at timestamptz;
CREATE UNIQUE INDEX reports_request_key ON reports (trip_id, reporter_id, request_key);
CREATE INDEX reports_on_call_mail_due ON reports (on_call_mail_due_at) WHERE on_call_mail_due_at IS NOT NULL;

CREATE TABLE deleted_phones (
  user_id uuid PRIMARY KEY REFERENCES users,
  phone_hash text NOT NULL,
  successor_id uuid REFERENCES users
);
CREATE INDEX deleted_phones_hash ON deleted_phones (phone_hash);
CREATE INDEX blocked_pairs_driver ON blocked_pairs (driver_id);

CREATE TABLE image_erasures (
  user_id uuid PRIMARY KEY REFERENCES users,
  due_at timestamptz NOT NULL
);
CREATE INDEX image_erasures_due ON image_erasures (due_at);

ALTER TABLE trips ADD COLUMN purged_at timestamptz;
CREATE INDEX trips_unpurged ON trips (ended_at) WHERE ended_at IS NOT NULL AND purged_at IS NULL;

CREATE INDEX sign_in_codes_created ON sign_in_codes (created_at);
`;
