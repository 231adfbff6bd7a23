import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineDecimalColumn, defineIdColumn, type Row } from './columns.js';

export const GENDERS = ['woman', 'man', 'other', 'undisclosed'] as const;
export const ROLES = ['passenger', 'driver', 'agent'] as const;
export const USER_STATUSES = ['active', 'suspended', 'deleted'] as const;

export type Gender = (typeof GENDERS)[number];
export type Role = (typeof ROLES)[number];
export type UserStatus = (typeof USER_STATUSES)[number];

export interface User extends Row<User> {
  id: CreationOptional<string>;
  /** E.164, or null after deletion. */
  phone: string | null;
  name: string | null;
  gender: Gender | null;
  /** Null until profile setup. */
  role: Role | null;
  photoId: string | null;
  ratingAvg: number | null;
  ratingCount: CreationOptional<number>;
  status: CreationOptional<UserStatus>;
  suspensionReason: string | null;
  startPinEnabled: CreationOptional<boolean>;
  createdAt: Date;
  deletedAt: Date | null;
}

export function defineUser(sequelize: Sequelize): ModelStatic<User> {
  return sequelize.define<User>(
    'User',
    {
      id: defineIdColumn(),
      phone: DataTypes.TEXT,
      name: DataTypes.TEXT,
      gender: DataTypes.TEXT,
      role: DataTypes.TEXT,
      photoId: DataTypes.UUID,
      ratingAvg: defineDecimalColumn('ratingAvg'),
      ratingCount: DataTypes.INTEGER,
      status: DataTypes.TEXT,
      suspensionReason: DataTypes.TEXT,
      startPinEnabled: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
    },
    { tableName: 'users' },
  );
}
