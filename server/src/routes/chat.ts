import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../middleware/authentication.js';
import { ChatMessageRequestSchema, ChatMessageSchema } from '../schemas/chat.js';
import { EmptySchema, IdParamsSchema } from '../schemas/common.js';
import { listMessages, markMessagesRead, sendMessage } from '../services/chat/messages.js';
import { createRouter, defineJsonBody, defineJsonResponses } from './definitions.js';

export const chatRoutes = createRouter();

chatRoutes.openapi(
  createRoute({
    operationId: 'listChatMessages',
    method: 'get',
    path: '/trips/{id}/messages',
    summary: "List an active trip's messages, oldest first",
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(z.object({ items: z.array(ChatMessageSchema) })),
  }),
  async (c) => {
    const { context, user } = c.var;
    return c.json({ items: await listMessages(context, user.id, c.req.valid('param').id) }, 200);
  },
);

chatRoutes.openapi(
  createRoute({
    operationId: 'sendChatMessage',
    method: 'post',
    path: '/trips/{id}/messages',
    summary: 'Send a message to the other party of an active trip',
    ...requireRoles(['passenger', 'driver']),
    request: { params: IdParamsSchema, body: defineJsonBody(ChatMessageRequestSchema) },
    responses: defineJsonResponses(ChatMessageSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const tripId = c.req.valid('param').id;
    return c.json(await sendMessage(context, user.id, tripId, c.req.valid('json')), 200);
  },
);

chatRoutes.openapi(
  createRoute({
    operationId: 'markChatMessagesRead',
    method: 'post',
    path: '/trips/{id}/messages/read',
    summary: 'Mark received messages as read, up to and including one',
    ...requireRoles(['passenger', 'driver'], { allowSuspended: true }),
    request: {
      params: IdParamsSchema,
      body: defineJsonBody(z.object({ lastMessageId: z.uuid() })),
    },
    responses: defineJsonResponses(EmptySchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { lastMessageId } = c.req.valid('json');
    await markMessagesRead(context, user.id, c.req.valid('param').id, lastMessageId);
    return c.json({}, 200);
  },
);
