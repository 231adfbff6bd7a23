import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { UnprocessableError } from '../../errors/AppError.js';

const MAX_ATTEMPT_COUNT = 5;

/** Rejects unless the trip needs no PIN or `startPin` is the passenger's. */
export async function verifyStartPin(
  { database }: Context,
  trip: Trip,
  startPin: string | undefined,
): Promise<void> {
  if (trip.startPin === null) return;
  if (startPin === undefined) {
    throw new UnprocessableError('start_pin_required', 'startPin is required');
  }
  // One statement compares and counts, so that concurrent guesses cannot exceed the limit.
  const [attempt] = await database.query<{ attemptCount: number }>(
    `UPDATE trips SET start_pin_attempt_count = start_pin_attempt_count + (start_pin IS DISTINCT FROM $startPin)::int
     WHERE id = $tripId AND start_pin_attempt_count < ${MAX_ATTEMPT_COUNT}
     RETURNING start_pin_attempt_count AS "attemptCount"`,
    { tripId: trip.id, startPin },
  );
  if (!attempt) {
    throw new UnprocessableError(
      'start_pin_locked',
      `startPinAttemptCount reached ${MAX_ATTEMPT_COUNT}`,
    );
  }
  if (startPin === trip.startPin) return;
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - attempt.attemptCount;
  throw new UnprocessableError(
    'start_pin_incorrect',
    `Incorrect startPin; remainingAttemptCount is ${remainingAttemptCount}`,
    { remainingAttemptCount },
  );
}
