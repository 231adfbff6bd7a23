import { createRoute } from '@hono/zod-openapi';
import { ANY_ROLE, requireRoles } from '../middleware/authentication.js';
import { getClientAddress } from '../middleware/clientAddress.js';
import {
  CodeRequestSchema,
  CodeSentSchema,
  CodeVerificationSchema,
  SignInSchema,
} from '../schemas/auth.js';
import { EmptySchema } from '../schemas/common.js';
import { signOut } from '../services/accounts/signOut.js';
import { normalizePhone } from '../services/auth/phone.js';
import { signIn } from '../services/auth/signIn.js';
import { consumeSignInCode, sendSignInCode } from '../services/auth/signInCodes.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    operationId: 'requestCode',
    method: 'post',
    path: '/auth/request-code',
    summary: 'Send a sign-in code by SMS',
    request: { body: defineJsonBody(CodeRequestSchema) },
    responses: defineJsonResponses(CodeSentSchema),
  }),
  async (c) => {
    const requester = {
      phone: normalizePhone(c.req.valid('json').phone),
      clientAddress: getClientAddress(c),
    };
    return c.json(await sendSignInCode(c.var.context, requester), 200);
  },
);

authRoutes.openapi(
  createRoute({
    operationId: 'verifyCode',
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a bearer token',
    request: { body: defineJsonBody(CodeVerificationSchema) },
    responses: defineJsonResponses(SignInSchema),
  }),
  async (c) => {
    const body = c.req.valid('json');
    const phone = normalizePhone(body.phone);
    await consumeSignInCode(c.var.context, phone, body.code);
    return c.json(await signIn(c.var.context, phone), 200);
  },
);

authRoutes.openapi(
  createRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    ...requireRoles(ANY_ROLE, { allowSuspended: true }),
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    await signOut(c.var.context, c.var.user);
    return c.json({}, 200);
  },
);
