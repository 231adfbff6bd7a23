export const sql = `
CREATE TABLE trips (
  id uuid PRIMARY KEY,
  version integer NOT NULL DEFAULT 1,
  request_key uuid NOT NULL,
  passenger_id uuid NOT NULL REFERENCES users,
  driver_id uuid REFERENCES users,
  vehicle jsonb,
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'arrived', 'in_progress',
    'completed', 'cancelled_passenger', 'cancelled_driver', 'no_driver')),
  pickup point NOT NULL,
  pickup_address text NOT NULL,
  pickup_area text,
  pickup_note text,
  dropoff point NOT NULL,
  dropoff_address text NOT NULL,
  dropoff_area text,
  destination_changed_at timestamptz,
  women_only boolean NOT NULL,
  banknote_mxn integer,
  excluded_driver_ids uuid[] NOT NULL DEFAULT '{}',
  start_pin text,
  start_pin_attempt_count integer NOT NULL DEFAULT 0,
  tariff jsonb NOT NULL,
  fare_estimate_mxn integer NOT NULL,
  estimate_distance_meters integer NOT NULL,
  estimate_duration_seconds integer NOT NULL,
  free_flow_seconds integer NOT NULL,
  route_polyline text NOT NULL,
  leg jsonb,
  fare_final_mxn integer,
  distance_km numeric(7, 2),
  duration_min integer,
  distance_method text,
  payment_status text CHECK (payment_status IN ('pending', 'collected', 'unpaid')),
  cash_collected_mxn integer,
  fare_voided boolean NOT NULL DEFAULT false,
  cancel_reason text,
  next_dispatch_at timestamptz,
  search_deadline_at timestamptz NOT NULL,
  requested_at timestamptz NOT NULL,
  accepted_at timestamptz,
  arrived_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  UNIQUE (passenger_id, request_key)
);
CREATE UNIQUE INDEX trips_one_active_per_passenger ON trips (passenger_id)
  WHERE status IN ('requested', 'accepted', 'arrived', 'in_progress');
CREATE UNIQUE INDEX trips_one_active_per_driver ON trips (driver_id)
  WHERE status IN ('requested', 'accepted', 'arrived', 'in_progress');
CREATE INDEX trips_dispatch ON trips (next_dispatch_at) WHERE status = 'requested';
CREATE INDEX trips_passenger_history ON trips (passenger_id, requested_at, id);
CREATE INDEX trips_driver_history ON trips (driver_id, requested_at, id);
CREATE INDEX trips_driver_earnings ON trips (driver_id, ended_at) WHERE status = 'completed';
CREATE INDEX trips_ended ON trips (ended_at);

CREATE TABLE trip_offers (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  driver_id uuid NOT NULL REFERENCES users,
  response text NOT NULL CHECK (response IN ('pending', 'accepted', 'declined', 'expired')),
  pickup_distance_meters integer NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (trip_id, driver_id)
);
CREATE UNIQUE INDEX trip_offers_one_pending_per_driver ON trip_offers (driver_id) WHERE response = 'pending';
CREATE UNIQUE INDEX trip_offers_one_pending_per_trip ON trip_offers (trip_id) WHERE response = 'pending';

CREATE TABLE trip_transitions (
  trip_id uuid NOT NULL REFERENCES trips,
  status text NOT NULL,
  previous_status text NOT NULL,
  actor text NOT NULL CHECK (actor IN ('passenger', 'driver', 'agent', 'system')),
  sequence integer,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (trip_id, status)
);

CREATE TABLE location_pings (
  trip_id uuid NOT NULL REFERENCES trips,
  sequence integer NOT NULL,
  driver_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  heading real,
  recorded_at timestamptz NOT NULL,
  PRIMARY KEY (trip_id, sequence)
);
`;
