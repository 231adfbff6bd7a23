import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { createTextSchema, TimestampSchema } from './common.js';

export const ChatMessageSchema = z
  .object({
    id: z.uuid(),
    isOwn: z.boolean().describe('True when the caller sent it.'),
    text: z.string(),
    createdAt: TimestampSchema,
    isRead: z.boolean().describe('True once its recipient has seen it.'),
  })
  .openapi('ChatMessage');

export const ChatMessageRequestSchema = z.object({
  id: z.uuid().describe('Client-generated. Repeating an id returns the message that it created.'),
  text: createTextSchema(RULES.maxChatMessageLength),
});

export type ChatMessageView = z.infer<typeof ChatMessageSchema>;
export type ChatMessageRequest = z.infer<typeof ChatMessageRequestSchema>;
