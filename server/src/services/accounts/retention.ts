import { addSeconds, SECONDS_PER_DAY } from '../../config/clock.js';
import type { Context } from '../../context.js';

function getDaysAgo({ clock }: Context, dayCount: number): Date {
  return addSeconds(clock.now(), -dayCount * SECONDS_PER_DAY);
}

/** Erases the positions and chat of trips that ended `RETENTION_DAYS` ago and have no open report. */
export async function purgeOldTrips(context: Context, batchSize: number): Promise<number> {
  const { database, settings, clock } = context;
  const trips = await database.query(
    `WITH batch AS (
       SELECT id FROM trips
       WHERE ended_at < $cutoff AND purged_at IS NULL
         AND NOT EXISTS (SELECT FROM reports WHERE trip_id = trips.id AND status = 'open')
       ORDER BY ended_at LIMIT $batchSize FOR NO KEY UPDATE SKIP LOCKED
     ), erased_pings AS (
       DELETE FROM location_pings WHERE trip_id = ANY (ARRAY(SELECT id FROM batch))
     ), erased_messages AS (
       DELETE FROM chat_messages WHERE trip_id = ANY (ARRAY(SELECT id FROM batch))
     ), erased_positions AS (
       UPDATE share_links SET passenger_location = NULL, passenger_seen_at = NULL
       WHERE trip_id = ANY (ARRAY(SELECT id FROM batch))
     )
     UPDATE trips SET purged_at = $now WHERE id IN (SELECT id FROM batch) RETURNING id`,
    { cutoff: getDaysAgo(context, settings.RETENTION_DAYS), now: clock.now(), batchSize },
  );
  return trips.length;
}

/**
 * Erases the images of deleted accounts that are due and have no open report on any of their trips,
 * and the hash of their number unless it still carries a suspension.
 */
export async function eraseDeletedAccountImages(
  { database, clock }: Context,
  batchSize: number,
): Promise<number> {
  const accounts = await database.query(
    `WITH batch AS (
       SELECT user_id FROM image_erasures
       WHERE due_at < $now AND NOT EXISTS (
         SELECT FROM reports JOIN trips ON trips.id = trip_id
         WHERE reports.status = 'open' AND user_id IN (passenger_id, driver_id))
       ORDER BY due_at LIMIT $batchSize FOR UPDATE SKIP LOCKED
     ), erased_images AS (
       DELETE FROM images WHERE owner_id IN (SELECT user_id FROM batch)
     ), erased_phones AS (
       DELETE FROM deleted_phones USING users
       WHERE user_id IN (SELECT user_id FROM batch) AND users.id = user_id
         AND (suspension_reason IS NULL OR successor_id IS NOT NULL)
     )
     DELETE FROM image_erasures WHERE user_id IN (SELECT user_id FROM batch) RETURNING user_id`,
    { now: clock.now(), batchSize },
  );
  return accounts.length;
}

/** A code stays for a day, because the longest request limit counts the codes of the last day. */
export async function eraseOldSignInCodes(context: Context, batchSize: number): Promise<number> {
  const codes = await context.database.query(
    `DELETE FROM sign_in_codes WHERE id IN (
       SELECT id FROM sign_in_codes WHERE created_at < $cutoff
       ORDER BY created_at LIMIT $batchSize FOR UPDATE SKIP LOCKED)
     RETURNING id`,
    { cutoff: getDaysAgo(context, 1), batchSize },
  );
  return codes.length;
}
