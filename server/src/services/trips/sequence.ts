import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';

/** SQL for the highest sequence number among the pings and transitions of the trip `tripIdSql`. */
export function buildLastSequenceSql(tripIdSql: string): string {
  return `greatest(0,
    (SELECT max(sequence) FROM location_pings WHERE location_pings.trip_id = ${tripIdSql}),
    (SELECT max(sequence) FROM trip_transitions WHERE trip_transitions.trip_id = ${tripIdSql}))`;
}

export async function getLastSequence(
  { database }: Context,
  tripId: string,
  transaction?: Transaction,
): Promise<number> {
  const [row] = await database.query<{ sequence: number }>(
    `SELECT ${buildLastSequenceSql('$tripId')} AS sequence`,
    { tripId },
    transaction,
  );
  return row?.sequence ?? 0;
}
