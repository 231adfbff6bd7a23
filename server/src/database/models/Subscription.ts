import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineDecimalColumn, defineIdColumn, type Row } from './columns.js';

export const SUBSCRIPTION_STATUSES = [
  'none',
  'active',
  'past_due',
  'cancelled',
  'expired',
] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface Subscription extends Row<Subscription> {
  id: CreationOptional<string>;
  driverId: string;
  providerCustomerId: string | null;
  providerSubscriptionId: string | null;
  status: SubscriptionStatus;
  currentPeriodEnd: Date | null;
  /** The driver may go online and receive offers before this time, which includes any grace period. */
  usableUntil: Date | null;
  priceMxn: number;
}

export function defineSubscription(sequelize: Sequelize): ModelStatic<Subscription> {
  return sequelize.define<Subscription>(
    'Subscription',
    {
      id: defineIdColumn(),
      driverId: DataTypes.UUID,
      providerCustomerId: DataTypes.TEXT,
      providerSubscriptionId: DataTypes.TEXT,
      status: DataTypes.TEXT,
      currentPeriodEnd: DataTypes.DATE,
      usableUntil: DataTypes.DATE,
      priceMxn: defineDecimalColumn('priceMxn'),
    },
    { tableName: 'subscriptions' },
  );
}
