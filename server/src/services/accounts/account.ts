import type { Context } from '../../context.js';
import type { DriverProfile } from '../../database/models/DriverProfile.js';
import type { Vehicle } from '../../database/models/Trip.js';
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

export async function getAccount({ database }: Context, userId: string): Promise<AccountView> {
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
