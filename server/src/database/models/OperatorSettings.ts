import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { defineDecimalColumn, type Row } from './columns.js';

export interface Tariff {
  baseCentavos: number;
  perKmCentavos: number;
  perMinuteCentavos: number;
  minimumCentavos: number;
}

export interface OperatorSettings extends Row<OperatorSettings> {
  /** Always true, so that the table holds one row. */
  id: boolean;
  tariff: Tariff;
  planPriceMxn: number;
  paymentInstructions: string;
  travelTimeFactor: number;
}

export function defineOperatorSettings(sequelize: Sequelize): ModelStatic<OperatorSettings> {
  return sequelize.define<OperatorSettings>(
    'OperatorSettings',
    {
      id: { type: DataTypes.BOOLEAN, primaryKey: true },
      tariff: DataTypes.JSONB,
      planPriceMxn: defineDecimalColumn('planPriceMxn'),
      paymentInstructions: DataTypes.TEXT,
      travelTimeFactor: DataTypes.DOUBLE,
    },
    { tableName: 'operator_settings' },
  );
}
