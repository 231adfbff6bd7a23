import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { AccountSchema } from '../schemas/account.js';
import { EmptySchema, IdParamsSchema } from '../schemas/common.js';
import {
  DriverPreferencesSchema,
  DriverTransitionSchema,
  PaymentSchema,
} from '../schemas/driving.js';
import { TripSchema } from '../schemas/trips.js';
import { getAccount } from '../services/accounts/account.js';
import { acceptOffer, declineOffer } from '../services/dispatch/offerResponses.js';
import {
  assertDriverIsEligible,
  setDriverOffline,
  setDriverOnline,
} from '../services/drivers/availability.js';
import { updateDriverPreferences } from '../services/drivers/preferences.js';
import { applyDriverTransition } from '../services/trips/driverTransitions.js';
import { recordPayment } from '../services/trips/payment.js';
import { loadTripView } from '../services/trips/serializers.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const drivingRoutes = createRouter();

drivingRoutes.openapi(
  createRoute({
    operationId: 'checkEligibility',
    method: 'get',
    path: '/driver/eligibility',
    summary: 'Get the refusal that going online would get, without going online',
    ...requireRoles(['driver']),
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    await assertDriverIsEligible(c.var.context, c.var.user.id);
    return c.json({}, 200);
  },
);

drivingRoutes.openapi(
  createRoute({
    operationId: 'setOnline',
    method: 'put',
    path: '/driver/online',
    summary: 'Go online or offline',
    ...requireRoles(['driver']),
    request: { body: defineJsonBody(z.object({ online: z.boolean() })) },
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    if (c.req.valid('json').online) {
      await setDriverOnline(context, user.id);
    } else {
      await context.database.runTransaction((transaction) =>
        setDriverOffline(context, user.id, null, transaction),
      );
    }
    return c.json(await getAccount(context, user.id), 200);
  },
);

drivingRoutes.openapi(
  createRoute({
    operationId: 'updateDriverPreferences',
    method: 'patch',
    path: '/driver/preferences',
    summary: 'Choose the navigation app, or women passengers only',
    ...requireRoles(['driver']),
    request: { body: defineJsonBody(DriverPreferencesSchema) },
    responses: defineJsonResponses(AccountSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await updateDriverPreferences(context, user.id, c.req.valid('json'));
    return c.json(await getAccount(context, user.id), 200);
  },
);

drivingRoutes.openapi(
  createRoute({
    operationId: 'acceptOffer',
    method: 'post',
    path: '/offers/{id}/accept',
    summary: 'Accept an offer',
    ...requireRoles(['driver']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await acceptOffer(context, user.id, c.req.valid('param').id);
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);

drivingRoutes.openapi(
  createRoute({
    operationId: 'declineOffer',
    method: 'post',
    path: '/offers/{id}/decline',
    summary: 'Decline an offer',
    ...requireRoles(['driver']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    await declineOffer(c.var.context, c.var.user.id, c.req.valid('param').id);
    return c.json({}, 200);
  },
);

drivingRoutes.openapi(
  createRoute({
    operationId: 'postTransition',
    method: 'post',
    path: '/trips/{id}/transitions',
    summary: 'Arrive, start, end or cancel; a repeat has no effect',
    ...requireRoles(['driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema, body: defineJsonBody(DriverTransitionSchema) },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await applyDriverTransition(
      context,
      user.id,
      c.req.valid('param').id,
      c.req.valid('json'),
    );
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);

drivingRoutes.openapi(
  createRoute({
    operationId: 'recordPayment',
    method: 'post',
    path: '/trips/{id}/payment',
    summary: 'Confirm cash collected, or report an unpaid fare',
    ...requireRoles(['driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema, body: defineJsonBody(PaymentSchema) },
    responses: defineJsonResponses(TripSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const trip = await recordPayment(
      context,
      user.id,
      c.req.valid('param').id,
      c.req.valid('json'),
    );
    return c.json(await loadTripView(context, trip, user.id), 200);
  },
);
