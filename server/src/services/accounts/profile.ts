import type { Context } from '../../context.js';
import { ForbiddenError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { AccountChanges, AccountView } from '../../schemas/account.js';
import { reopenApplicationReview } from '../drivers/review.js';
import { getAccount, isGenderLocked } from './account.js';
import { assertNoActiveTrip, lockUser } from './guards.js';
import { encodeImage, replaceImage } from './images.js';

/** A value that equals the stored one is not a change, so it neither needs nor triggers a review. */
export async function updateAccount(
  context: Context,
  userId: string,
  changes: AccountChanges,
): Promise<AccountView> {
  const { database } = context;
  await database.runTransaction(async (transaction) => {
    const user = await lockUser(context, userId, transaction);
    user.set(changes);
    if (user.changed('startPinEnabled') && user.role !== 'passenger') {
      throw new ForbiddenError('forbidden', `Role ${user.role} has no startPinEnabled setting`);
    }
    if (user.changed('gender') && (await isGenderLocked(context, user, transaction))) {
      throw new ForbiddenError('gender_locked', 'Only an agent changes gender after a request');
    }
    if (user.changed('name') || user.changed('gender')) {
      await assertNoActiveTrip(context, user, transaction);
      await reopenApplicationReview(context, userId, transaction);
    }
    if (user.changed('gender') && user.gender !== 'woman') {
      await database.DriverProfile.update(
        { womenPassengersOnly: false },
        { where: { userId }, transaction },
      );
    }
    await user.save({ transaction });
    publishChange(context, userId, 'account', transaction);
  });
  return getAccount(context, userId);
}

/** Uploading the stored photo again has no effect. */
export async function setProfilePhoto(
  context: Context,
  userId: string,
  file: File,
): Promise<AccountView> {
  const { database } = context;
  const photo = {
    ownerId: userId,
    kind: 'photo',
    content: await encodeImage(file, 'photo'),
  } as const;
  await database.runTransaction(async (transaction) => {
    const user = await lockUser(context, userId, transaction);
    const storedPhoto = user.photoId
      ? await database.Image.findByPk(user.photoId, { transaction })
      : null;
    if (storedPhoto?.content.equals(photo.content)) return;
    await assertNoActiveTrip(context, user, transaction);
    const image = await replaceImage(context, photo, transaction);
    await user.update({ photoId: image.id }, { transaction });
    await reopenApplicationReview(context, userId, transaction);
    publishChange(context, userId, 'account', transaction);
  });
  return getAccount(context, userId);
}
