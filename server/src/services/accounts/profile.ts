import type { Context } from '../../context.js';
import type { AccountView } from '../../schemas/account.js';
import { reopenApplicationReview } from '../drivers/review.js';
import { getAccount } from './account.js';
import { encodeImage, replaceImage } from './images.js';

export async function setProfilePhoto(
  context: Context,
  userId: string,
  file: File,
): Promise<AccountView> {
  const content = await encodeImage(file, 'photo');
  await context.database.runTransaction(async (transaction) => {
    const image = await replaceImage(
      context,
      { ownerId: userId, kind: 'photo', content },
      transaction,
    );
    await context.database.User.update(
      { photoId: image.id },
      { where: { id: userId }, transaction },
    );
    await reopenApplicationReview(context, userId, transaction);
  });
  return getAccount(context, userId);
}
