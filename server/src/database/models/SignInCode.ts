import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export interface SignInCode extends Row<SignInCode> {
  id: CreationOptional<string>;
  phone: string;
  clientAddress: string;
  codeHash: string;
  attemptCount: CreationOptional<number>;
  createdAt: Date;
  usedAt: Date | null;
}

export function defineSignInCode(sequelize: Sequelize): ModelStatic<SignInCode> {
  return sequelize.define<SignInCode>(
    'SignInCode',
    {
      id: defineIdColumn(),
      phone: DataTypes.TEXT,
      clientAddress: DataTypes.TEXT,
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      createdAt: DataTypes.DATE,
      usedAt: DataTypes.DATE,
    },
    { tableName: 'sign_in_codes' },
  );
}
