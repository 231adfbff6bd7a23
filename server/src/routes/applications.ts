import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { AccountSchema } from '../schemas/account.js';
import {
  ApplicationDetailsSchema,
  ApplicationSchema,
  DocumentKindSchema,
} from '../schemas/applications.js';
import { getAccount } from '../services/accounts/account.js';
import { getApplication, submitApplication } from '../services/drivers/applications.js';
import { discardDraftDocuments, saveDraftDocument } from '../services/drivers/documents.js';
import {
  createRouter,
  defineJsonBody,
  defineJsonResponses,
  IMAGE_UPLOAD_BODY,
} from './definitions.js';

export const applicationRoutes = createRouter();

applicationRoutes.openapi(
  createRoute({
    operationId: 'getOwnApplication',
    method: 'get',
    path: '/driver/application',
    summary: "Get the driver's own application and uploads",
    ...requireRoles(['driver']),
    responses: defineJsonResponses(ApplicationSchema),
  }),
  async (c) => c.json(await getApplication(c.var.context, c.var.user.id), 200),
);

applicationRoutes.openapi(
  createRoute({
    operationId: 'submitApplication',
    method: 'put',
    path: '/driver/application',
    summary: 'Send the vehicle, licence and draft documents to review',
    ...requireRoles(['driver']),
    request: { body: defineJsonBody(ApplicationDetailsSchema) },
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await submitApplication(context, user.id, c.req.valid('json'));
    return c.json(await getAccount(context, user.id), 200);
  },
);

applicationRoutes.openapi(
  createRoute({
    operationId: 'uploadDraftDocument',
    method: 'put',
    path: '/driver/application/drafts/{kind}',
    summary: 'Upload a document for the next submission',
    ...requireRoles(['driver']),
    request: { params: z.object({ kind: DocumentKindSchema }), body: IMAGE_UPLOAD_BODY },
    responses: defineJsonResponses(ApplicationSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await saveDraftDocument(context, user.id, c.req.valid('param').kind, c.req.valid('form').file);
    return c.json(await getApplication(context, user.id), 200);
  },
);

applicationRoutes.openapi(
  createRoute({
    operationId: 'discardDraftDocuments',
    method: 'delete',
    path: '/driver/application/drafts',
    summary: 'Erase the documents uploaded since the last submission',
    ...requireRoles(['driver']),
    responses: defineJsonResponses(ApplicationSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await discardDraftDocuments(context, user.id);
    return c.json(await getApplication(context, user.id), 200);
  },
);
