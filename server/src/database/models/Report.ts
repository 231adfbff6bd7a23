import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export const REPORT_CATEGORIES = [
  'safety',
  'route',
  'fare',
  'conduct',
  'vehicle',
  'other',
] as const;
export const REPORT_SOURCES = [
  'form',
  'safety_alert',
  'unpaid_fare',
  'stuck_trip',
  'started_after_cancellation',
] as const;
export const REPORT_STATUSES = ['open', 'resolved'] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];
export type ReportSource = (typeof REPORT_SOURCES)[number];
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export interface Report extends Row<Report> {
  id: CreationOptional<string>;
  tripId: string;
  reporterId: string;
  /** What opened the report. Only `form` reports carry text. */
  source: ReportSource;
  category: ReportCategory;
  text: string;
  status: CreationOptional<ReportStatus>;
  resolutionNote: string | null;
  /** Client-generated idempotency key of a `form` report. */
  requestKey: string | null;
  /** When to try the on-call mail next, or null when none is owed. */
  onCallMailDueAt: Date | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

export function defineReport(sequelize: Sequelize): ModelStatic<Report> {
  return sequelize.define<Report>(
    'Report',
    {
      id: defineIdColumn(),
      tripId: DataTypes.UUID,
      reporterId: DataTypes.UUID,
      source: DataTypes.TEXT,
      category: DataTypes.TEXT,
      text: DataTypes.TEXT,
      status: DataTypes.TEXT,
      resolutionNote: DataTypes.TEXT,
      requestKey: DataTypes.UUID,
      onCallMailDueAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
      resolvedAt: DataTypes.DATE,
    },
    { tableName: 'reports' },
  );
}
