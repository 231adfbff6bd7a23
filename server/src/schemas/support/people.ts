import { z } from '@hono/zod-openapi';
import { RULES } from '../../config/rules.js';
import { AUDIT_ACTIONS } from '../../database/models/AuditEntry.js';
import {
  AccountSchema,
  DriverStateSchema,
  GenderSchema,
  RoleSchema,
  VehicleSchema,
} from '../account.js';
import { DocumentSchema } from '../applications.js';
import { allowNull, createTextSchema, PageQuerySchema, TimestampSchema } from '../common.js';

export const ReasonSchema = createTextSchema(RULES.maxReasonLength);

const DriverSummarySchema = z.object({
  applicationStatus: DriverStateSchema.shape.applicationStatus,
  submittedAt: TimestampSchema,
  vehicle: VehicleSchema,
  online: z.boolean(),
  lastSeenAt: TimestampSchema.nullable(),
});

export const PersonSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string().nullable().describe('Null before profile setup and after deletion.'),
    phone: z.string().nullable().describe('Null after deletion.'),
    gender: allowNull(GenderSchema),
    role: allowNull(RoleSchema),
    status: AccountSchema.shape.status,
    photoUrl: z.string().nullable(),
    ratingAverage: z.number().nullable(),
    driver: allowNull(DriverSummarySchema).describe('Null before applying and after deletion.'),
  })
  .openapi('PersonSummary');

const RevisionSchema = z
  .string()
  .max(64)
  .describe('Changes with anything that an agent reviews. A decision must quote it.');

const ApplicationReviewSchema = z
  .object({
    revision: RevisionSchema,
    licenceNo: z.string(),
    rejectReason: z.string().nullable(),
  })
  .openapi('ApplicationReview');

export const PersonSchema = z
  .object({
    ...PersonSummarySchema.shape,
    ratingCount: z.int(),
    suspensionReason: z.string().nullable(),
    createdAt: TimestampSchema,
    application: allowNull(ApplicationReviewSchema),
    documents: z.array(DocumentSchema).describe('Kept for a while after deletion.'),
  })
  .openapi('Person');

export const PeopleQuerySchema = PageQuerySchema.extend({
  search: createTextSchema(RULES.maxNameLength, 0)
    .optional()
    .describe('Part of a name, phone number or plate, or a whole payment reference.'),
});

export const ApplicationDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), revision: RevisionSchema }),
  z.object({ status: z.literal('rejected'), revision: RevisionSchema, reason: ReasonSchema }),
]);

export const AuditQuerySchema = PageQuerySchema.extend({
  personId: z
    .uuid()
    .optional()
    .describe('Only actions that affected or were taken by this person.'),
});

export const AuditEntrySchema = z
  .object({
    id: z.uuid(),
    action: z.enum(AUDIT_ACTIONS),
    agentName: z.string().nullable(),
    subject: allowNull(z.object({ id: z.uuid(), name: z.string().nullable() })),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    createdAt: TimestampSchema,
  })
  .openapi('AuditEntry');

export type PersonSummary = z.infer<typeof PersonSummarySchema>;
export type PersonView = z.infer<typeof PersonSchema>;
export type PeopleQuery = z.infer<typeof PeopleQuerySchema>;
export type ApplicationDecision = z.infer<typeof ApplicationDecisionSchema>;
export type AuditQuery = z.infer<typeof AuditQuerySchema>;
export type AuditEntryView = z.infer<typeof AuditEntrySchema>;
