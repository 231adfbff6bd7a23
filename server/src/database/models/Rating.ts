import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export interface Rating extends Row<Rating> {
  id: CreationOptional<string>;
  tripId: string;
  fromUser: string;
  toUser: string;
  stars: number;
  comment: string | null;
  createdAt: Date;
}

export function defineRating(sequelize: Sequelize): ModelStatic<Rating> {
  return sequelize.define<Rating>(
    'Rating',
    {
      id: defineIdColumn(),
      tripId: DataTypes.UUID,
      fromUser: DataTypes.UUID,
      toUser: DataTypes.UUID,
      stars: DataTypes.INTEGER,
      comment: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'ratings' },
  );
}
