import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import type { Coordinates } from '../../geo/coordinates.js';
import { definePointColumn, type Row } from './columns.js';

export interface ShareLink extends Row<ShareLink> {
  token: string;
  tripId: string;
  createdBy: string;
  createdAt: Date;
  /** Set when its creator stops sharing. Until then the link expires with its trip. */
  expiresAt: Date | null;
  /** Supplied by the passenger's phone while the driver's location is delayed. */
  passengerLocation: Coordinates | null;
  passengerSeenAt: Date | null;
}

export function defineShareLink(sequelize: Sequelize): ModelStatic<ShareLink> {
  return sequelize.define<ShareLink>(
    'ShareLink',
    {
      token: { type: DataTypes.TEXT, primaryKey: true },
      tripId: DataTypes.UUID,
      createdBy: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
      passengerLocation: definePointColumn('passengerLocation'),
      passengerSeenAt: DataTypes.DATE,
    },
    { tableName: 'share_links' },
  );
}
