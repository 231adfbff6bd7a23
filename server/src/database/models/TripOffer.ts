import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export type OfferResponse = 'pending' | 'accepted' | 'declined' | 'expired';

export interface TripOffer extends Row<TripOffer> {
  id: CreationOptional<string>;
  tripId: string;
  driverId: string;
  response: OfferResponse;
  /** Straight-line distance from the driver to the pickup at `sentAt`. */
  pickupDistanceMeters: number;
  sentAt: Date;
  expiresAt: Date;
}

export function defineTripOffer(sequelize: Sequelize): ModelStatic<TripOffer> {
  return sequelize.define<TripOffer>(
    'TripOffer',
    {
      id: defineIdColumn(),
      tripId: DataTypes.UUID,
      driverId: DataTypes.UUID,
      response: DataTypes.TEXT,
      pickupDistanceMeters: DataTypes.INTEGER,
      sentAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
    },
    { tableName: 'trip_offers' },
  );
}
