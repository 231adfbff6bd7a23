import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { DriverProfile } from '../../database/models/DriverProfile.js';
import type { Vehicle } from '../../database/models/Trip.js';
import type { User } from '../../database/models/User.js';
import { ConflictError } from '../../errors/AppError.js';
import type { AccountView, ProfileSetup } from '../../schemas/account.js';
import { getImageUrl } from './images.js';

export function serializeVehicle(profile: DriverProfile): Vehicle {
  return {
    make: profile.vehicleMake,
    model: profile.vehicleModel,
    color: profile.vehicleColor,
    plate: profile.plate,
  };
}

/** Women-only rides rely on a passenger's gender, so after the first request only an agent changes it. */
export async function isGenderLocked(
  { database }: Context,
  user: User,
  transaction?: Transaction,
): Promise<boolean> {
  if (user.role !== 'passenger') return false;
  const trip = await database.Trip.findOne({
    attributes: ['id'],
    where: { passengerId: user.id },
    order: [['requestedAt', 'DESC']],
    transaction,
  });
  return trip !== null;
}

export async function getAccount(context: Context, userId: string): Promise<AccountView> {
  const { database } = context;
  const user = await database.User.findByPk(userId, { rejectOnEmpty: true });
  const profile = user.role === 'driver' ? await database.DriverProfile.findByPk(userId) : null;
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    gender: user.gender,
    role: user.role,
    photoUrl: getImageUrl(user.photoId),
    ratingAverage: user.ratingAvg,
    ratingCount: user.ratingCount,
    status: user.status,
    suspensionReason: user.suspensionReason,
    startPinEnabled: user.startPinEnabled,
    genderLocked: await isGenderLocked(context, user),
    driver: profile && {
      applicationStatus: profile.applicationStatus,
      rejectReason: profile.rejectReason,
      vehicle: serializeVehicle(profile),
      navApp: profile.navApp,
      womenPassengersOnly: profile.womenPassengersOnly,
      online: profile.online,
      offlineReason: profile.offlineReason,
    },
  };
}

/** Sets role, name and gender once. Repeating the same values has no effect. */
export async function setUpProfile(
  context: Context,
  userId: string,
  profile: ProfileSetup,
): Promise<AccountView> {
  await context.database.User.update(profile, { where: { id: userId, role: null } });
  const account = await getAccount(context, userId);
  if (
    account.role !== profile.role ||
    account.name !== profile.name ||
    account.gender !== profile.gender
  ) {
    throw new ConflictError(
      'profile_already_set',
      `The profile is already set; role is ${account.role}`,
    );
  }
  return account;
}
