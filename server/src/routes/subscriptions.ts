import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { IdParamsSchema } from '../schemas/common.js';
import { RecordedPaymentSchema, SubscriptionSchema } from '../schemas/subscriptions.js';
import {
  cancelSubscription,
  recordSubscriptionPayment,
} from '../services/subscriptions/operatorBilling.js';
import { getSubscriptionView } from '../services/subscriptions/view.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const subscriptionRoutes = createRouter();

subscriptionRoutes.openapi(
  createRoute({
    operationId: 'getOwnSubscription',
    method: 'get',
    path: '/driver/subscription',
    summary: "Get the driver's own subscription and how to pay it",
    ...requireRoles(['driver']),
    responses: defineJsonResponses(SubscriptionSchema),
  }),
  async (c) => c.json(await getSubscriptionView(c.var.context, c.var.user.id), 200),
);

subscriptionRoutes.openapi(
  createRoute({
    operationId: 'cancelSubscription',
    method: 'post',
    path: '/driver/subscription/cancel',
    summary: 'Cancel at the end of the paid period',
    ...requireRoles(['driver']),
    responses: defineJsonResponses(SubscriptionSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    await cancelSubscription(context, user.id);
    return c.json(await getSubscriptionView(context, user.id), 200);
  },
);

subscriptionRoutes.openapi(
  createRoute({
    operationId: 'getDriverSubscription',
    method: 'get',
    path: '/support/drivers/{id}/subscription',
    summary: "Get a driver's subscription",
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(SubscriptionSchema),
  }),
  async (c) => c.json(await getSubscriptionView(c.var.context, c.req.valid('param').id), 200),
);

subscriptionRoutes.openapi(
  createRoute({
    operationId: 'recordSubscriptionPayment',
    method: 'post',
    path: '/support/drivers/{id}/payments',
    summary: 'Record a month that a driver paid to the operator',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(RecordedPaymentSchema) },
    responses: defineJsonResponses(SubscriptionSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const driverId = c.req.valid('param').id;
    const { requestKey } = c.req.valid('json');
    await recordSubscriptionPayment(context, { agentId: user.id, driverId, requestKey });
    return c.json(await getSubscriptionView(context, driverId), 200);
  },
);
