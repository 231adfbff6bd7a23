import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import { type Row } from './columns.js';
import type { TripStatus } from './Trip.js';

export type TripActor = 'passenger' | 'driver' | 'agent' | 'system';

export interface TripTransition extends Row<TripTransition> {
  tripId: string;
  status: TripStatus;
  previousStatus: TripStatus;
  actor: TripActor;
  /** Index in the driver's stream of pings and transitions, or null for other actors. */
  sequence: number | null;
  occurredAt: Date;
}

export function defineTripTransition(sequelize: Sequelize): ModelStatic<TripTransition> {
  return sequelize.define<TripTransition>(
    'TripTransition',
    {
      tripId: { type: DataTypes.UUID, primaryKey: true },
      status: { type: DataTypes.TEXT, primaryKey: true },
      previousStatus: DataTypes.TEXT,
      actor: DataTypes.TEXT,
      sequence: DataTypes.INTEGER,
      occurredAt: DataTypes.DATE,
    },
    { tableName: 'trip_transitions' },
  );
}
