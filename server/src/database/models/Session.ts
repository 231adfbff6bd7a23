import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { type Row } from './columns.js';

export interface Session extends Row<Session> {
  tokenHash: string;
  userId: string;
  createdAt: Date;
}

export function defineSession(sequelize: Sequelize): ModelStatic<Session> {
  return sequelize.define<Session>(
    'Session',
    {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'sessions' },
  );
}
