import { createHash } from 'node:crypto';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { DriverProfile } from '../../database/models/DriverProfile.js';
import type { User } from '../../database/models/User.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';
import type { DocumentView } from '../../schemas/applications.js';
import { createPage, type Page } from '../../schemas/common.js';
import type { PersonSummary, PersonView } from '../../schemas/support/people.js';
import { serializeVehicle } from '../accounts/account.js';
import { getImageUrl } from '../accounts/images.js';
import { listDocuments } from '../drivers/documents.js';
import { ROW_LOCK } from '../trips/access.js';

export async function getUser({ database }: Context, userId: string): Promise<User> {
  const user = await database.User.findByPk(userId);
  if (!user) throw new NotFoundError('Person');
  return user;
}

/** Locks the user that an agent is about to change. A deleted account cannot be changed. */
export async function lockPerson(
  { database }: Context,
  userId: string,
  transaction: Transaction,
): Promise<User> {
  const user = await database.User.findByPk(userId, { lock: ROW_LOCK, transaction });
  if (!user) throw new NotFoundError('Person');
  if (user.status === 'deleted') {
    throw new ConflictError('person_deleted', 'User status is deleted');
  }
  return user;
}

export function serializePersonSummary(user: User, profile: DriverProfile | null): PersonSummary {
  return {
    id: user.id,
    name: user.name,
    phone: user.phone,
    gender: user.gender,
    role: user.role,
    status: user.status,
    photoUrl: getImageUrl(user.photoId),
    ratingAverage: user.ratingAvg,
    driver: profile && {
      applicationStatus: profile.applicationStatus,
      submittedAt: profile.submittedAt.toISOString(),
      vehicle: serializeVehicle(profile),
      online: profile.online,
      lastSeenAt: profile.lastSeenAt?.toISOString() ?? null,
    },
  };
}

/** Builds a page of people, in order, from a query that asked for `limit + 1` user ids. */
export async function loadPeoplePage(
  { database }: Context,
  rows: { id: string }[],
  limit: number,
): Promise<Page<PersonSummary>> {
  const { items, nextCursor } = createPage(rows, limit);
  const userIds = items.map((item) => item.id);
  const [users, profiles] = await Promise.all([
    database.User.findAll({ where: { id: userIds } }),
    database.DriverProfile.findAll({ where: { userId: userIds } }),
  ]);
  const profilesByUserId = new Map(profiles.map((profile) => [profile.userId, profile]));
  return {
    items: users
      .toSorted((first, second) => userIds.indexOf(first.id) - userIds.indexOf(second.id))
      .map((user) => serializePersonSummary(user, profilesByUserId.get(user.id) ?? null)),
    nextCursor,
  };
}

/** Hashes what an agent reviews. A replaced image has a new id, so it changes the result too. */
export function calculateRevision(
  user: User,
  profile: DriverProfile,
  documents: DocumentView[],
): string {
  const { name, gender, photoId } = user;
  const { licenceNo, submittedAt } = profile;
  const content = [
    name,
    gender,
    photoId,
    licenceNo,
    submittedAt,
    serializeVehicle(profile),
    documents,
  ];
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

export async function getPerson(context: Context, userId: string): Promise<PersonView> {
  const [user, profile, documents] = await Promise.all([
    getUser(context, userId),
    context.database.DriverProfile.findByPk(userId),
    listDocuments(context, userId),
  ]);
  return {
    ...serializePersonSummary(user, profile),
    ratingCount: user.ratingCount,
    suspensionReason: user.suspensionReason,
    createdAt: user.createdAt.toISOString(),
    application: profile && {
      revision: calculateRevision(user, profile, documents),
      licenceNo: profile.licenceNo,
      rejectReason: profile.rejectReason,
    },
    documents,
  };
}
