import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { type Row } from './columns.js';

export interface ShareLink extends Row<ShareLink> {
  token: string;
  tripId: string;
  createdBy: string;
  createdAt: Date;
  expiresAt: Date | null;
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
    },
    { tableName: 'share_links' },
  );
}
