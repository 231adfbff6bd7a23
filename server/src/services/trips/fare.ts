import type { Tariff } from '../../database/models/OperatorSettings.js';
import type { Fare } from '../../schemas/trips.js';

/**
 * Prices a drive on its distance to the nearest 0.01 km and its duration to the nearest minute.
 * The total is summed exactly, in hundredths of a centavo, and rounded once, half up, to the peso.
 */
export function calculateFare(
  tariff: Tariff,
  distanceMeters: number,
  durationSeconds: number,
): Fare {
  const distanceDecameters = Math.round(distanceMeters / 10);
  const durationMinutes = Math.round(durationSeconds / 60);
  const durationCentavos = durationMinutes * tariff.perMinuteCentavos;
  const distanceHundredths = distanceDecameters * tariff.perKmCentavos;
  const meteredHundredths = (tariff.baseCentavos + durationCentavos) * 100 + distanceHundredths;
  const totalMxn = Math.floor(
    (Math.max(meteredHundredths, tariff.minimumCentavos * 100) + 5000) / 10_000,
  );

  const distanceCentavos = Math.round(distanceHundredths / 100);
  const meteredCentavos = tariff.baseCentavos + distanceCentavos + durationCentavos;
  const minimumAdjustmentCentavos = Math.max(0, tariff.minimumCentavos - meteredCentavos);
  return {
    distanceKm: distanceDecameters / 100,
    durationMinutes,
    baseCentavos: tariff.baseCentavos,
    distanceCentavos,
    durationCentavos,
    minimumAdjustmentCentavos,
    roundingCentavos: totalMxn * 100 - meteredCentavos - minimumAdjustmentCentavos,
    totalMxn,
  };
}
