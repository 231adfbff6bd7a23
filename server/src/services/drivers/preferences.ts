import type { Context } from '../../context.js';
import { ForbiddenError, NotFoundError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { DriverPreferences } from '../../schemas/driving.js';

/** Changes the given preferences and keeps the others. */
export function updateDriverPreferences(
  context: Context,
  driverId: string,
  preferences: DriverPreferences,
): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const profile = await database.DriverProfile.findByPk(driverId, { transaction });
    if (!profile) throw new NotFoundError('DriverProfile');
    const { gender } = await database.User.findByPk(driverId, { rejectOnEmpty: true, transaction });
    if (preferences.womenPassengersOnly && gender !== 'woman') {
      throw new ForbiddenError(
        'forbidden',
        `womenPassengersOnly requires gender woman; gender is ${gender}`,
      );
    }
    await profile.update(preferences, { transaction });
    publishChange(context, driverId, 'account', transaction);
  });
}
