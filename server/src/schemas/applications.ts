import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { APPLICATION_STATUSES } from '../database/models/DriverProfile.js';
import { DOCUMENT_KINDS } from '../database/models/Image.js';
import { allowNull, createTextSchema, TimestampSchema } from './common.js';

export const DocumentKindSchema = z.enum(DOCUMENT_KINDS).openapi('DocumentKind');

export const DocumentSchema = z
  .object({ kind: DocumentKindSchema, url: z.string() })
  .openapi('DriverDocument');

const FieldSchema = createTextSchema(RULES.maxVehicleFieldLength).overwrite((text) =>
  text.replace(/\s+/g, ' '),
);

export const ApplicationDetailsSchema = z
  .object({
    make: FieldSchema,
    model: FieldSchema,
    color: FieldSchema,
    plate: FieldSchema,
    licenceNo: FieldSchema,
  })
  .openapi('ApplicationDetails');

const SubmissionSchema = z.object({
  status: z.enum(APPLICATION_STATUSES),
  rejectReason: z.string().nullable(),
  submittedAt: TimestampSchema,
  details: ApplicationDetailsSchema,
});

export const ApplicationSchema = z
  .object({
    submission: allowNull(SubmissionSchema).describe('Null until the driver has applied.'),
    documents: z.array(DocumentSchema),
    draftDocuments: z.array(DocumentSchema).describe('Uploads that the next submission includes.'),
  })
  .openapi('Application');

export type DocumentView = z.infer<typeof DocumentSchema>;
export type ApplicationDetails = z.infer<typeof ApplicationDetailsSchema>;
export type ApplicationView = z.infer<typeof ApplicationSchema>;
