import { createRoute } from '@hono/zod-openapi';
import { ANY_ROLE, requireRoles } from '../middleware/authentication.js';
import { AccountChangesSchema, AccountSchema, ProfileSetupSchema } from '../schemas/account.js';
import { AccountExportSchema } from '../schemas/accountExport.js';
import { EmptySchema, IdParamsSchema } from '../schemas/common.js';
import { getAccount, setUpProfile } from '../services/accounts/account.js';
import { deleteAccount } from '../services/accounts/deletion.js';
import { exportAccount } from '../services/accounts/export.js';
import { getImageContent } from '../services/accounts/images.js';
import { setProfilePhoto, updateAccount } from '../services/accounts/profile.js';
import {
  ERROR_RESPONSE,
  IMAGE_UPLOAD_BODY,
  createRouter,
  defineJsonBody,
  defineJsonResponses,
} from './definitions.js';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    operationId: 'getAccount',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    ...requireRoles(ANY_ROLE, { allowSuspended: true }),
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) => c.json(await getAccount(c.var.context, c.var.user.id), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'updateAccount',
    method: 'patch',
    path: '/me',
    summary: 'Change the name, the gender or the start PIN setting',
    ...requireRoles(['passenger', 'driver', 'agent']),
    request: { body: defineJsonBody(AccountChangesSchema) },
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) => c.json(await updateAccount(c.var.context, c.var.user.id, c.req.valid('json')), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: 'Anonymize the account and end its sessions',
    ...requireRoles(ANY_ROLE, { allowSuspended: true }),
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    await deleteAccount(c.var.context, c.var.user.id);
    return c.json({}, 200);
  },
);

accountRoutes.openapi(
  createRoute({
    operationId: 'exportAccount',
    method: 'get',
    path: '/me/export',
    summary: "Get a copy of the account's data",
    ...requireRoles(ANY_ROLE, { allowSuspended: true }),
    responses: defineJsonResponses(AccountExportSchema),
  }),
  async (c) =>
    c.json(await exportAccount(c.var.context, c.var.user.id), 200, {
      'Cache-Control': 'private, no-store',
    }),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'setUpProfile',
    method: 'post',
    path: '/me/profile',
    summary: 'Choose the role, name and gender of a new account',
    ...requireRoles(ANY_ROLE),
    request: { body: defineJsonBody(ProfileSetupSchema) },
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) => c.json(await setUpProfile(c.var.context, c.var.user.id, c.req.valid('json')), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'setProfilePhoto',
    method: 'put',
    path: '/me/photo',
    summary: 'Replace the profile photo',
    ...requireRoles(ANY_ROLE),
    request: { body: IMAGE_UPLOAD_BODY },
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) =>
    c.json(await setProfilePhoto(c.var.context, c.var.user.id, c.req.valid('form').file), 200),
);

accountRoutes.openapi(
  createRoute({
    operationId: 'getImage',
    method: 'get',
    path: '/images/{id}',
    summary: 'Download a photo or document',
    ...requireRoles(ANY_ROLE, { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: { 200: { description: 'JPEG image' }, default: ERROR_RESPONSE },
  }),
  async (c) => {
    const content = await getImageContent(c.var.context, c.var.user, c.req.valid('param').id);
    return c.body(new Uint8Array(content), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'private, no-store',
    });
  },
);

accountRoutes.openapi(
  createRoute({
    operationId: 'getPrivacyNotice',
    method: 'get',
    path: '/privacy-notice',
    summary: "Redirect to the operator's privacy notice",
    responses: { 302: { description: 'Redirect to PRIVACY_NOTICE_URL' } },
  }),
  (c) => c.redirect(c.var.context.settings.PRIVACY_NOTICE_URL, 302),
);
