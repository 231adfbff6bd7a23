import { randomInt } from 'node:crypto';
import { addSeconds, SECONDS_PER_DAY } from '../src/config/clock.js';
import type { Context } from '../src/context.js';
import type { ApplicationStatus } from '../src/database/models/DriverProfile.js';
import type { Vehicle } from '../src/database/models/Trip.js';
import type { Gender, Role, User } from '../src/database/models/User.js';
import { applyBillingEvent } from '../src/services/subscriptions/billing.js';
import { createSampleDocuments } from './sampleDocuments.js';

export interface AccountOptions {
  role: Role;
  name?: string;
  gender?: Gender;
  phone?: string;
  /**
   * Drivers only. The defaults are an approved driver with an active subscription and no documents.
   * A null `applicationStatus` is a driver who has not applied.
   */
  applicationStatus?: ApplicationStatus | null;
  isSubscribed?: boolean;
  hasDocuments?: boolean;
  vehicle?: Partial<Vehicle>;
}

const SUBSCRIBED_DAYS = 365;

/** The accounts that the test-login picker offers. */
export const TEST_LOGINS = [
  { role: 'passenger', phone: '+525550000001', name: 'Lucía Hernández', gender: 'woman' },
  { role: 'passenger', phone: '+525550000002', name: 'Diego Ramírez', gender: 'man' },
  {
    role: 'driver',
    phone: '+525550000003',
    name: 'Mariana Torres',
    gender: 'woman',
    hasDocuments: true,
    vehicle: { plate: 'A12-BCD' },
  },
  {
    role: 'driver',
    phone: '+525550000004',
    name: 'Jorge Medina',
    gender: 'man',
    isSubscribed: false,
    hasDocuments: true,
    vehicle: { make: 'Chevrolet', model: 'Aveo', color: 'Blanco', plate: 'B45-KLM' },
  },
  {
    role: 'driver',
    phone: '+525550000005',
    name: 'Paola Cruz',
    gender: 'woman',
    applicationStatus: 'submitted',
    isSubscribed: false,
    hasDocuments: true,
    vehicle: { make: 'Kia', model: 'Rio', color: 'Rojo', plate: 'C78-NPR' },
  },
  { role: 'agent', phone: '+525550000006', name: 'Sofía Vargas', gender: 'woman' },
] satisfies AccountOptions[];

async function createDriverRecords(
  context: Context,
  driverId: string,
  options: AccountOptions,
): Promise<void> {
  const { database, clock } = context;
  const { applicationStatus = 'approved', isSubscribed = true, hasDocuments, vehicle } = options;
  if (applicationStatus === null) return;
  await database.DriverProfile.create({
    userId: driverId,
    licenceNo: `N${randomInt(1e7, 1e8)}`,
    vehicleMake: vehicle?.make ?? 'Nissan',
    vehicleModel: vehicle?.model ?? 'Versa',
    vehicleColor: vehicle?.color ?? 'Gris',
    plate: vehicle?.plate ?? `T${randomInt(1e5, 1e6)}`,
    applicationStatus,
    submittedAt: clock.now(),
  });
  if (hasDocuments) await createSampleDocuments(context, driverId);
  if (!isSubscribed) return;
  await database.runTransaction((transaction) =>
    applyBillingEvent(
      context,
      {
        id: 'seed',
        driverId,
        type: 'paid',
        occurredAt: clock.now(),
        amountMxn: 499,
        periodEnd: addSeconds(clock.now(), SUBSCRIBED_DAYS * SECONDS_PER_DAY),
      },
      transaction,
    ),
  );
}

/** Returns the account of `options.phone`, creating it with a complete profile if it is missing. */
export async function ensureAccount(context: Context, options: AccountOptions): Promise<User> {
  const {
    role,
    name = 'Alex Rivera',
    gender = 'man',
    phone = `+5255${randomInt(6e7, 9e7)}`,
  } = options;
  const [user, isCreated] = await context.database.User.findCreateFind({
    where: { phone },
    defaults: { role, name, gender, createdAt: context.clock.now() },
  });
  if (isCreated && role === 'driver') await createDriverRecords(context, user.id, options);
  return user;
}
