import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { type Row } from './columns.js';

export interface LocationPing extends Row<LocationPing> {
  tripId: string;
  sequence: number;
  driverId: string;
  lat: number;
  lng: number;
  heading: number | null;
  recordedAt: Date;
}

export function defineLocationPing(sequelize: Sequelize): ModelStatic<LocationPing> {
  return sequelize.define<LocationPing>(
    'LocationPing',
    {
      tripId: { type: DataTypes.UUID, primaryKey: true },
      sequence: { type: DataTypes.INTEGER, primaryKey: true },
      driverId: DataTypes.UUID,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      heading: DataTypes.REAL,
      recordedAt: DataTypes.DATE,
    },
    { tableName: 'location_pings' },
  );
}
