import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context.js';
import type { Tariff } from '../../database/models/OperatorSettings.js';
import { GoneError } from '../../errors/AppError.js';
import type { Coordinates } from '../../geo/coordinates.js';

// An estimate's id is the estimate itself, signed. Most estimates are never requested, so this saves
// a write for each, and a client still cannot alter a fare.

export interface Estimate {
  passengerId: string;
  pickup: Coordinates;
  pickupAddress: string;
  dropoff: Coordinates;
  dropoffAddress: string;
  distanceMeters: number;
  durationSeconds: number;
  freeFlowSeconds: number;
  routePolyline: string;
  tariff: Tariff;
  fareMxn: number;
  expiresAtMs: number;
}

const SIGNATURE_BYTES = 32;

function calculateSignature({ settings }: Context, payload: Buffer): Buffer {
  return createHmac('sha256', settings.SECRET_KEY).update('estimate:').update(payload).digest();
}

export function signEstimate(context: Context, estimate: Estimate): string {
  const payload = Buffer.from(JSON.stringify(estimate));
  return Buffer.concat([calculateSignature(context, payload), payload]).toString('base64url');
}

/** Returns the estimate in `estimateId` when it is authentic, unexpired and this passenger's. */
export function verifyEstimate(
  context: Context,
  passengerId: string,
  estimateId: string,
): Estimate {
  const bytes = Buffer.from(estimateId, 'base64url');
  const payload = bytes.subarray(SIGNATURE_BYTES);
  const isAuthentic =
    payload.length > 0 &&
    timingSafeEqual(bytes.subarray(0, SIGNATURE_BYTES), calculateSignature(context, payload));
  const estimate: Estimate | null = isAuthentic ? JSON.parse(payload.toString()) : null;
  if (
    estimate?.passengerId !== passengerId ||
    estimate.expiresAtMs <= context.clock.now().getTime()
  ) {
    throw new GoneError(
      'estimate_expired',
      'estimateId is expired or was not issued to this passenger',
    );
  }
  return estimate;
}
