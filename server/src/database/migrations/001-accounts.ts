export const sql = `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  phone text UNIQUE,
  name text,
  gender text CHECK (gender IN ('woman', 'man', 'other', 'undisclosed')),
  role text CHECK (role IN ('passenger', 'driver', 'agent')),
  photo_id uuid,
  rating_avg numeric(3, 2),
  rating_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  suspension_reason text,
  start_pin_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE TABLE images (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('photo', 'licence', 'ine', 'registration', 'insurance')),
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX images_owner ON images (owner_id, kind);
ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX users_photo ON users (photo_id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  phone text NOT NULL,
  client_address text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX sign_in_codes_phone ON sign_in_codes (phone, created_at);
CREATE INDEX sign_in_codes_client_address ON sign_in_codes (client_address, created_at);

CREATE TABLE driver_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  licence_no text NOT NULL,
  vehicle_make text NOT NULL,
  vehicle_model text NOT NULL,
  vehicle_color text NOT NULL,
  plate text NOT NULL,
  application_status text NOT NULL CHECK (application_status IN ('submitted', 'approved', 'rejected')),
  reject_reason text,
  submitted_at timestamptz NOT NULL,
  nav_app text NOT NULL DEFAULT 'google_maps' CHECK (nav_app IN ('google_maps', 'waze')),
  women_passengers_only boolean NOT NULL DEFAULT false,
  online boolean NOT NULL DEFAULT false,
  offline_reason text,
  missed_offer_count integer NOT NULL DEFAULT 0,
  last_location point,
  last_heading real,
  last_seen_at timestamptz
);
CREATE UNIQUE INDEX driver_profiles_plate ON driver_profiles (replace(plate, '-', ''));
CREATE INDEX driver_profiles_online_location ON driver_profiles USING gist (last_location) WHERE online;
CREATE INDEX driver_profiles_submitted ON driver_profiles (submitted_at) WHERE application_status = 'submitted';

CREATE TABLE subscriptions (
  id uuid PRIMARY KEY,
  driver_id uuid NOT NULL UNIQUE REFERENCES users,
  provider_customer_id text,
  provider_subscription_id text,
  status text NOT NULL CHECK (status IN ('none', 'active', 'past_due', 'cancelled', 'expired')),
  current_period_end timestamptz,
  usable_until timestamptz,
  price_mxn numeric(8, 2) NOT NULL
);

CREATE TABLE operator_settings (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  tariff jsonb NOT NULL,
  plan_price_mxn numeric(8, 2) NOT NULL,
  payment_instructions text NOT NULL,
  travel_time_factor double precision NOT NULL
);
INSERT INTO operator_settings (tariff, plan_price_mxn, payment_instructions, travel_time_factor)
VALUES ('{"baseCentavos": 2500, "perKmCentavos": 750, "perMinuteCentavos": 180, "minimumCentavos": 4500}', 499, '', 2.5);
`;
