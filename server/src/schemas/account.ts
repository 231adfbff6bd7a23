import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import {
  APPLICATION_STATUSES,
  NAVIGATION_APPS,
  OFFLINE_REASONS,
} from '../database/models/DriverProfile.js';
import { GENDERS, ROLES, USER_STATUSES } from '../database/models/User.js';
import { allowNull, createTextSchema } from './common.js';

export const GenderSchema = z.enum(GENDERS).openapi('Gender');
export const RoleSchema = z.enum(ROLES).openapi('Role');
export const NameSchema = createTextSchema(RULES.maxNameLength).overwrite((name) =>
  name.replace(/\s+/g, ' '),
);
export const NavigationAppSchema = z.enum(NAVIGATION_APPS).openapi('NavigationApp');

export const VehicleSchema = z
  .object({ make: z.string(), model: z.string(), color: z.string(), plate: z.string() })
  .openapi('Vehicle');

export const DriverStateSchema = z
  .object({
    applicationStatus: z.enum(APPLICATION_STATUSES).openapi('ApplicationStatus'),
    rejectReason: z.string().nullable(),
    vehicle: VehicleSchema,
    navApp: NavigationAppSchema,
    womenPassengersOnly: z.boolean(),
    online: z.boolean(),
    offlineReason: z.enum(OFFLINE_REASONS).nullable(),
  })
  .openapi('DriverState');

export const AccountSchema = z
  .object({
    id: z.uuid(),
    phone: z.string(),
    name: z.string().nullable(),
    gender: allowNull(GenderSchema),
    role: allowNull(RoleSchema),
    photoUrl: z.string().nullable(),
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    status: z.enum(USER_STATUSES).openapi('UserStatus'),
    suspensionReason: z.string().nullable(),
    startPinEnabled: z.boolean(),
    genderLocked: z.boolean().describe('True once a passenger has requested a trip.'),
    driver: allowNull(DriverStateSchema).describe('Null until a driver has applied.'),
  })
  .openapi('Account');

export const ProfileSetupSchema = z.object({
  role: z.enum(['passenger', 'driver']),
  name: NameSchema,
  gender: GenderSchema,
});

export const AccountChangesSchema = z
  .object({ name: NameSchema, gender: GenderSchema, startPinEnabled: z.boolean() })
  .partial();

export const ImageUploadSchema = z.object({
  file: z.file().openapi({ type: 'string', format: 'binary' }),
});

export type AccountView = z.infer<typeof AccountSchema>;
export type ProfileSetup = z.infer<typeof ProfileSetupSchema>;
export type AccountChanges = z.infer<typeof AccountChangesSchema>;
