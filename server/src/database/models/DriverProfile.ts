import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import type { Coordinates } from '../../geo/coordinates.js';
import { definePointColumn, type Row } from './columns.js';

export const APPLICATION_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export const NAVIGATION_APPS = ['google_maps', 'waze'] as const;
export const OFFLINE_REASONS = [
  'missed_offers',
  'subscription_lapsed',
  'suspended',
  'under_review',
] as const;

export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];
export type NavigationApp = (typeof NAVIGATION_APPS)[number];
export type OfflineReason = (typeof OFFLINE_REASONS)[number];

export interface DriverProfile extends Row<DriverProfile> {
  userId: string;
  licenceNo: string;
  vehicleMake: string;
  vehicleModel: string;
  vehicleColor: string;
  plate: string;
  applicationStatus: ApplicationStatus;
  rejectReason: string | null;
  submittedAt: Date;
  /** What the driver quotes when paying the operator. */
  paymentReference: CreationOptional<number>;
  navApp: CreationOptional<NavigationApp>;
  womenPassengersOnly: CreationOptional<boolean>;
  online: CreationOptional<boolean>;
  /** Why the server set the driver offline, or null when the driver chose to. */
  offlineReason: OfflineReason | null;
  /** Consecutive expired offers. */
  missedOfferCount: CreationOptional<number>;
  lastLocation: Coordinates | null;
  lastHeading: number | null;
  /** When `lastLocation` was recorded, on the server's clock. */
  lastSeenAt: Date | null;
}

export function defineDriverProfile(sequelize: Sequelize): ModelStatic<DriverProfile> {
  return sequelize.define<DriverProfile>(
    'DriverProfile',
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      licenceNo: DataTypes.TEXT,
      vehicleMake: DataTypes.TEXT,
      vehicleModel: DataTypes.TEXT,
      vehicleColor: DataTypes.TEXT,
      plate: DataTypes.TEXT,
      applicationStatus: DataTypes.TEXT,
      rejectReason: DataTypes.TEXT,
      submittedAt: DataTypes.DATE,
      paymentReference: DataTypes.INTEGER,
      navApp: DataTypes.TEXT,
      womenPassengersOnly: DataTypes.BOOLEAN,
      online: DataTypes.BOOLEAN,
      offlineReason: DataTypes.TEXT,
      missedOfferCount: DataTypes.INTEGER,
      lastLocation: definePointColumn('lastLocation'),
      lastHeading: DataTypes.REAL,
      lastSeenAt: DataTypes.DATE,
    },
    { tableName: 'driver_profiles' },
  );
}
