import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { type Row } from './columns.js';

export interface BlockedPair extends Row<BlockedPair> {
  passengerId: string;
  driverId: string;
}

export function defineBlockedPair(sequelize: Sequelize): ModelStatic<BlockedPair> {
  return sequelize.define<BlockedPair>(
    'BlockedPair',
    {
      passengerId: { type: DataTypes.UUID, primaryKey: true },
      driverId: { type: DataTypes.UUID, primaryKey: true },
    },
    { tableName: 'blocked_pairs' },
  );
}
