import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../context.js';
import type { EarningsExport, EarningsExportQuery, EarningsTrip } from '../../schemas/earnings.js';
import { getPeriodRange, toOperatorTime } from './periods.js';
import { findCompletedTrips } from './trips.js';

const LABELS = {
  es: {
    fileName: 'parejo-ganancias',
    columns: [
      'Fecha',
      'Hora',
      'Origen',
      'Destino',
      'Distancia (km)',
      'Duración (min)',
      'Tarifa (MXN)',
      'Estado',
      'Ganancia (MXN)',
    ],
    outcomes: { completed: 'Completado', unpaid: 'No pagado', voided: 'Anulado' },
  },
  en: {
    fileName: 'parejo-earnings',
    columns: [
      'Date',
      'Time',
      'Pickup',
      'Drop-off',
      'Distance (km)',
      'Duration (min)',
      'Fare (MXN)',
      'Status',
      'Earned (MXN)',
    ],
    outcomes: { completed: 'Completed', unpaid: 'Unpaid', voided: 'Voided' },
  },
};

function getOutcome(trip: EarningsTrip): 'completed' | 'unpaid' | 'voided' {
  if (trip.fareVoided) return 'voided';
  return trip.paymentStatus === 'unpaid' ? 'unpaid' : 'completed';
}

/** Returns a month's trips as CSV, oldest first. The last column adds up to the month's total. */
export async function exportMonth(
  context: Context,
  driverId: string,
  { date, language }: EarningsExportQuery,
): Promise<EarningsExport> {
  const { fileName, columns, outcomes } = LABELS[language];
  const range = getPeriodRange(context, 'month', date);
  const trips = await findCompletedTrips(context, driverId, range);
  const records = trips
    .reverse()
    .map((trip) => [
      trip.date,
      trip.time,
      trip.pickupArea?.trim(),
      trip.dropoffArea?.trim(),
      trip.distanceKm,
      trip.durationMin,
      trip.fareMxn,
      outcomes[getOutcome(trip)],
      getOutcome(trip) === 'completed' ? trip.fareMxn : 0,
    ]);
  return {
    fileName: `${fileName}-${toOperatorTime(context, range.start).toFormat('yyyy-MM')}.csv`,
    // Excel reads a file as UTF-8 only when it starts with a byte order mark.
    csv: stringify([columns, ...records], {
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
    }),
  };
}
