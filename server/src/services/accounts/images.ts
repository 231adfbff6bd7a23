import sharp from 'sharp';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Image, ImageKind } from '../../database/models/Image.js';
import { NotFoundError, PayloadTooLargeError, UnprocessableError } from '../../errors/AppError.js';
import type { SessionUser } from '../auth/sessions.js';

const PHOTO_SIZE_PIXELS = 512;
const DOCUMENT_SIZE_PIXELS = 2000;
const MAX_INPUT_PIXELS = 110_000_000;

export function getImageUrl(imageId: string | null): string | null {
  return imageId && `/images/${imageId}`;
}

export function createImageTooLargeError(): PayloadTooLargeError {
  const maxMegabytes = RULES.maxImageBytes / 1024 / 1024;
  return new PayloadTooLargeError(
    'image_too_large',
    `Image exceeds maxImageBytes ${RULES.maxImageBytes}`,
    { maxMegabytes },
  );
}

/** Returns `file` as an upright JPEG without metadata. */
export async function encodeImage(file: File, kind: ImageKind): Promise<Buffer> {
  if (file.size > RULES.maxImageBytes) throw createImageTooLargeError();
  const size = kind === 'photo' ? PHOTO_SIZE_PIXELS : DOCUMENT_SIZE_PIXELS;
  try {
    return await sharp(await file.arrayBuffer(), { limitInputPixels: MAX_INPUT_PIXELS })
      .rotate()
      .resize(size, size, { fit: kind === 'photo' ? 'cover' : 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw new UnprocessableError('image_invalid', `file is not a readable image: ${String(error)}`);
  }
}

/** Stores `image` in place of its owner's previous image of the same kind. */
export async function replaceImage(
  { database, clock }: Context,
  image: Pick<Image, 'ownerId' | 'kind' | 'content'>,
  transaction: Transaction,
): Promise<Image> {
  await database.acquireLock(`images:${image.ownerId}`, transaction);
  await database.Image.destroy({
    where: { ownerId: image.ownerId, kind: image.kind },
    transaction,
  });
  return database.Image.create({ ...image, createdAt: clock.now() }, { transaction });
}

/** Owners and agents read any image. Others read the photo of a person with whom they shared a trip. */
export async function getImageContent(
  { database }: Context,
  viewer: SessionUser,
  imageId: string,
): Promise<Buffer> {
  const [image] = await database.query<{ content: Buffer }>(
    `SELECT content FROM images JOIN users ON users.id = owner_id
     WHERE images.id = $imageId AND ($isAgent OR owner_id = $viewerId OR (
       kind = 'photo' AND users.status <> 'deleted' AND EXISTS (
         SELECT FROM trips WHERE (passenger_id = $viewerId AND driver_id = owner_id)
                              OR (driver_id = $viewerId AND passenger_id = owner_id))))`,
    { imageId, viewerId: viewer.id, isAgent: viewer.role === 'agent' },
  );
  if (!image) throw new NotFoundError('Image');
  return image.content;
}
