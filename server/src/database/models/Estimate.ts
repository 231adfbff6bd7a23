import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import type { Coordinates } from '../../geo/coordinates.js';
import { defineIdColumn, definePointColumn, type Row } from './columns.js';
import type { Tariff } from './OperatorSettings.js';

export interface Estimate extends Row<Estimate> {
  id: CreationOptional<string>;
  passengerId: string;
  pickup: Coordinates;
  pickupAddress: string;
  dropoff: Coordinates;
  dropoffAddress: string;
  distanceMeters: number;
  durationSeconds: number;
  freeFlowSeconds: number;
  routePolyline: string;
  tariff: Tariff;
  fareMxn: number;
  expiresAt: Date;
}

export function defineEstimate(sequelize: Sequelize): ModelStatic<Estimate> {
  return sequelize.define<Estimate>(
    'Estimate',
    {
      id: defineIdColumn(),
      passengerId: DataTypes.UUID,
      pickup: definePointColumn('pickup'),
      pickupAddress: DataTypes.TEXT,
      dropoff: definePointColumn('dropoff'),
      dropoffAddress: DataTypes.TEXT,
      distanceMeters: DataTypes.INTEGER,
      durationSeconds: DataTypes.INTEGER,
      freeFlowSeconds: DataTypes.INTEGER,
      routePolyline: DataTypes.TEXT,
      tariff: DataTypes.JSONB,
      fareMxn: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { tableName: 'estimates' },
  );
}
