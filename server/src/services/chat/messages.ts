import type { Context } from '../../context.js';
import type { ChatMessage } from '../../database/models/ChatMessage.js';
import { ConflictError, ValidationError } from '../../errors/AppError.js';
import { ALL_AGENTS } from '../../realtime/eventBus.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { ChatMessageRequest, ChatMessageView } from '../../schemas/chat.js';
import { getTripContact } from '../trips/contact.js';

/** Bounds a trip's chat, so that it is listed without paging. */
export const MAX_MESSAGES_PER_SENDER = 200;

function serializeMessage(message: ChatMessage, viewerId: string): ChatMessageView {
  return {
    id: message.id,
    isOwn: message.senderId === viewerId,
    text: message.text,
    createdAt: message.createdAt.toISOString(),
    isRead: Boolean(message.readAt),
  };
}

/** Returns an active trip's messages, oldest first. */
export async function listMessages(
  context: Context,
  userId: string,
  tripId: string,
): Promise<ChatMessageView[]> {
  await getTripContact(context, userId, tripId);
  const messages = await context.database.ChatMessage.findAll({
    where: { tripId },
    order: ['sequence'],
  });
  return messages.map((message) => serializeMessage(message, userId));
}

export function sendMessage(
  context: Context,
  senderId: string,
  tripId: string,
  { id, text }: ChatMessageRequest,
): Promise<ChatMessageView> {
  const { database, clock } = context;
  // The trip's row lock serializes retries, and orders a message against the end of the trip.
  return database.runTransaction(async (transaction) => {
    const { counterpartId } = await getTripContact(context, senderId, tripId, transaction);
    const storedMessage = await database.ChatMessage.findByPk(id, { transaction });
    if (storedMessage?.senderId === senderId && storedMessage.tripId === tripId) {
      return serializeMessage(storedMessage, senderId);
    }
    if (storedMessage) {
      throw new ValidationError('invalid_request', 'id: Used by another message', { field: 'id' });
    }

    const sentCount = await database.ChatMessage.count({
      where: { tripId, senderId },
      transaction,
    });
    if (sentCount >= MAX_MESSAGES_PER_SENDER) {
      throw new ConflictError(
        'chat_limit_reached',
        `Sender has ${sentCount} messages in this trip; the maximum is ${MAX_MESSAGES_PER_SENDER}`,
      );
    }

    const message = await database.ChatMessage.create(
      { id, tripId, senderId, text, createdAt: clock.now() },
      { transaction },
    );
    publishChange(context, counterpartId, 'chat', transaction);
    publishChange(context, senderId, 'chat', transaction);
    if (await database.Report.count({ where: { tripId, status: 'open' }, transaction })) {
      publishChange(context, ALL_AGENTS, 'support', transaction);
    }
    return serializeMessage(message, senderId);
  });
}

/** Marks the messages that `userId` received as read, up to and including `lastMessageId`. */
export async function markMessagesRead(
  context: Context,
  userId: string,
  tripId: string,
  lastMessageId: string,
): Promise<void> {
  const { counterpartId } = await getTripContact(context, userId, tripId);
  const updatedRows = await context.database.query(
    `UPDATE chat_messages SET read_at = $now
     WHERE trip_id = $tripId AND sender_id = $counterpartId AND read_at IS NULL
       AND sequence <= (SELECT sequence FROM chat_messages WHERE id = $lastMessageId AND trip_id = $tripId)
     RETURNING id`,
    { now: context.clock.now(), tripId, counterpartId, lastMessageId },
  );
  if (updatedRows.length === 0) return;
  publishChange(context, counterpartId, 'chat');
  publishChange(context, userId, 'chat');
}
