import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import type { Coordinates } from '../../geo/coordinates.js';
import { defineDecimalColumn, defineIdColumn, definePointColumn, type Row } from './columns.js';
import type { DistanceMethod } from '../../geo/drivenDistance.js';
import type { Tariff } from './OperatorSettings.js';

export const ACTIVE_TRIP_STATUSES = ['requested', 'accepted', 'arrived', 'in_progress'] as const;
export const TRIP_STATUSES = [
  ...ACTIVE_TRIP_STATUSES,
  'completed',
  'cancelled_passenger',
  'cancelled_driver',
  'no_driver',
] as const;
export const DRIVER_CANCEL_REASONS = [
  'no_show',
  'wrong_person',
  'unsafe',
  'vehicle_problem',
  'cannot_reach_pickup',
  'other',
] as const;
export const CANCEL_REASONS = [...DRIVER_CANCEL_REASONS, 'closed_by_support'] as const;
export const PAYMENT_STATUSES = ['pending', 'collected', 'unpaid'] as const;

export type TripStatus = (typeof TRIP_STATUSES)[number];
export type CancelReason = (typeof CANCEL_REASONS)[number];
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export interface Vehicle {
  make: string;
  model: string;
  color: string;
  plate: string;
}

/** The route that the car is following now: to the pickup, then to the dropoff. */
export interface Leg {
  polyline: string;
  durationSeconds: number;
}

export interface Trip extends Row<Trip> {
  id: CreationOptional<string>;
  /** Incremented by every change that a party can see. */
  version: CreationOptional<number>;
  /** Client-generated idempotency key. */
  requestKey: string;
  passengerId: string;
  driverId: string | null;
  /** The driver's vehicle at acceptance. */
  vehicle: Vehicle | null;
  status: TripStatus;
  pickup: Coordinates;
  pickupAddress: string;
  pickupArea: string | null;
  pickupNote: string | null;
  dropoff: Coordinates;
  dropoffAddress: string;
  dropoffArea: string | null;
  destinationChangedAt: Date | null;
  womenOnly: boolean;
  banknoteMxn: number | null;
  excludedDriverIds: CreationOptional<string[]>;
  /** Null when the passenger did not ask for a PIN or waived it. */
  startPin: string | null;
  startPinAttemptCount: CreationOptional<number>;
  tariff: Tariff;
  fareEstimateMxn: number;
  estimateDistanceMeters: number;
  estimateDurationSeconds: number;
  /** Free-flow duration of the planned route, before the travel-time factor. */
  freeFlowSeconds: number;
  /** The planned route, replaced by the driven route on completion. */
  routePolyline: string;
  leg: Leg | null;
  fareFinalMxn: number | null;
  distanceKm: number | null;
  durationMin: number | null;
  distanceMethod: DistanceMethod | null;
  paymentStatus: PaymentStatus | null;
  cashCollectedMxn: number | null;
  fareVoided: CreationOptional<boolean>;
  cancelReason: CancelReason | null;
  nextDispatchAt: Date | null;
  searchDeadlineAt: Date;
  requestedAt: Date;
  acceptedAt: Date | null;
  arrivedAt: Date | null;
  startedAt: Date | null;
  endedAt: Date | null;
}

export function defineTrip(sequelize: Sequelize): ModelStatic<Trip> {
  return sequelize.define<Trip>(
    'Trip',
    {
      id: defineIdColumn(),
      version: DataTypes.INTEGER,
      requestKey: DataTypes.UUID,
      passengerId: DataTypes.UUID,
      driverId: DataTypes.UUID,
      vehicle: DataTypes.JSONB,
      status: DataTypes.TEXT,
      pickup: definePointColumn('pickup'),
      pickupAddress: DataTypes.TEXT,
      pickupArea: DataTypes.TEXT,
      pickupNote: DataTypes.TEXT,
      dropoff: definePointColumn('dropoff'),
      dropoffAddress: DataTypes.TEXT,
      dropoffArea: DataTypes.TEXT,
      destinationChangedAt: DataTypes.DATE,
      womenOnly: DataTypes.BOOLEAN,
      banknoteMxn: DataTypes.INTEGER,
      excludedDriverIds: DataTypes.ARRAY(DataTypes.UUID),
      startPin: DataTypes.TEXT,
      startPinAttemptCount: DataTypes.INTEGER,
      tariff: DataTypes.JSONB,
      fareEstimateMxn: DataTypes.INTEGER,
      estimateDistanceMeters: DataTypes.INTEGER,
      estimateDurationSeconds: DataTypes.INTEGER,
      freeFlowSeconds: DataTypes.INTEGER,
      routePolyline: DataTypes.TEXT,
      leg: DataTypes.JSONB,
      fareFinalMxn: DataTypes.INTEGER,
      distanceKm: defineDecimalColumn('distanceKm'),
      durationMin: DataTypes.INTEGER,
      distanceMethod: DataTypes.TEXT,
      paymentStatus: DataTypes.TEXT,
      cashCollectedMxn: DataTypes.INTEGER,
      fareVoided: DataTypes.BOOLEAN,
      cancelReason: DataTypes.TEXT,
      nextDispatchAt: DataTypes.DATE,
      searchDeadlineAt: DataTypes.DATE,
      requestedAt: DataTypes.DATE,
      acceptedAt: DataTypes.DATE,
      arrivedAt: DataTypes.DATE,
      startedAt: DataTypes.DATE,
      endedAt: DataTypes.DATE,
    },
    { tableName: 'trips' },
  );
}
