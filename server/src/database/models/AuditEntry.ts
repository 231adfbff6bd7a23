import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export const AUDIT_ACTIONS = [
  'application_approved',
  'application_rejected',
  'user_suspended',
  'user_reinstated',
  'gender_changed',
  'payment_recorded',
  'report_resolved',
  'trip_closed',
  'fare_voided',
  'settings_changed',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
export type AuditDetails = Record<string, string | number | boolean | null>;

export interface AuditEntry extends Row<AuditEntry> {
  id: CreationOptional<string>;
  agentId: string;
  /** The person affected, or null for a change of operator settings. */
  subjectId: string | null;
  /** The other party of a trip, for an action that affects both. */
  counterpartId: string | null;
  action: AuditAction;
  details: AuditDetails;
  createdAt: Date;
}

export function defineAuditEntry(sequelize: Sequelize): ModelStatic<AuditEntry> {
  return sequelize.define<AuditEntry>(
    'AuditEntry',
    {
      id: defineIdColumn(),
      agentId: DataTypes.UUID,
      subjectId: DataTypes.UUID,
      counterpartId: DataTypes.UUID,
      action: DataTypes.TEXT,
      details: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'audit_entries' },
  );
}
