import { UniqueConstraintError } from 'sequelize';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { ConflictError } from '../../errors/AppError.js';
import type { ApplicationDetails, ApplicationView } from '../../schemas/applications.js';
import { serializeVehicle } from '../accounts/account.js';
import { lockUser } from '../accounts/guards.js';
import { setDriverOffline } from './availability.js';
import { listDocuments, submitDraftDocuments } from './documents.js';
import { normalizeLicenceNo, normalizePlate } from './identifiers.js';
import { publishApplicationChange } from './review.js';

export async function getApplication(context: Context, driverId: string): Promise<ApplicationView> {
  const profile = await context.database.DriverProfile.findByPk(driverId);
  return {
    submission: profile && {
      status: profile.applicationStatus,
      rejectReason: profile.rejectReason,
      submittedAt: profile.submittedAt.toISOString(),
      details: { ...serializeVehicle(profile), licenceNo: profile.licenceNo },
    },
    documents: await listDocuments(context, driverId),
    draftDocuments: await listDocuments(context, driverId, { isDraft: true }),
  };
}

async function saveApplication(
  context: Context,
  userId: string,
  details: ApplicationDetails,
  transaction: Transaction,
): Promise<void> {
  const { database, clock } = context;
  const fields = {
    vehicleMake: details.make,
    vehicleModel: details.model,
    vehicleColor: details.color,
    plate: normalizePlate(details.plate),
    licenceNo: normalizeLicenceNo(details.licenceNo),
  };
  // The lock orders a submission against its own retries, an agent's decision and deletion.
  await lockUser(context, userId, transaction);
  const newDocumentCount = await submitDraftDocuments(context, userId, transaction);
  const profile = await database.DriverProfile.findByPk(userId, { lock: true, transaction });
  const review = {
    applicationStatus: 'submitted',
    rejectReason: null,
    submittedAt: clock.now(),
  } as const;

  if (profile) {
    const hasChanges = profile.set(fields).changed() !== false || newDocumentCount > 0;
    if (!hasChanges && profile.applicationStatus !== 'rejected') return;
    await profile.set(review).save({ transaction });
    await setDriverOffline(context, userId, 'under_review', transaction);
  } else {
    await database.DriverProfile.create({ userId, ...fields, ...review }, { transaction });
  }
  publishApplicationChange(context, userId, transaction);
}

/**
 * Sends `details` and the draft documents to review. Sending a submitted or approved application
 * again without changes has no effect.
 */
export async function submitApplication(
  context: Context,
  driverId: string,
  details: ApplicationDetails,
): Promise<void> {
  try {
    await context.database.runTransaction((transaction) =>
      saveApplication(context, driverId, details, transaction),
    );
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ConflictError('plate_taken', 'plate belongs to another driver', { field: 'plate' });
  }
}
