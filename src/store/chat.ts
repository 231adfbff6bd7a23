import type { UseQueryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { ApiError } from '../api/ApiError';
import { listChatMessages, sendChatMessage } from '../api/chat';
import { queryClient } from '../api/queryClient';
import type { Schemas } from '../api/types';
import { getErrorMessage } from '../utils/errorMessage';
import { isContactTrip } from './contactTrip';
import { createPersistOptions } from './persistence';
import { onSessionEnd } from './session';
import { useTripStore } from './trip';

export type ChatMessage = Schemas['ChatMessage'];

export interface OutboxMessage {
  /** The idempotency key: every attempt sends the same one. */
  id: string;
  tripId: string;
  text: string;
  /** Why the server refused it. Null while it is queued. */
  refusalMessage: string | null;
}

interface ChatState {
  draft: string;
  /** Messages that the server has not stored yet, oldest first. */
  outbox: OutboxMessage[];
}

const EMPTY_STATE: ChatState = { draft: '', outbox: [] };

export const useChatStore = create<ChatState>()(
  persist<ChatState>(() => EMPTY_STATE, createPersistOptions('chat')),
);

export function getChatQueryOptions(tripId: string): UseQueryOptions<ChatMessage[]> {
  return {
    queryKey: ['chat', tripId],
    queryFn: async () => (await listChatMessages(tripId)).items,
  };
}

export function isUnreadMessage(message: ChatMessage): boolean {
  return !message.isOwn && !message.isRead;
}

function setRefusalMessage(messageId: string, refusalMessage: string | null): void {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.map((message) =>
      message.id === messageId ? { ...message, refusalMessage } : message,
    ),
  }));
}

/** Moves a message that the server has stored from the outbox to the conversation. */
function confirmMessage(tripId: string, message: ChatMessage): void {
  const { queryKey } = getChatQueryOptions(tripId);
  queryClient.setQueryData<ChatMessage[]>(queryKey, (messages) =>
    messages?.every(({ id }) => id !== message.id) ? [...messages, message] : messages,
  );
  // Replaces any fetch that started before the message was stored.
  void queryClient.invalidateQueries({ queryKey });
  useChatStore.setState(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== message.id) }));
}

function findQueuedMessage(): OutboxMessage | undefined {
  return useChatStore.getState().outbox.find((message) => message.refusalMessage === null);
}

let isFlushing = false;

/** Sends queued messages in order. A transient failure leaves the rest for the next call. */
export async function flushChatOutbox(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  for (let message = findQueuedMessage(); message; message = findQueuedMessage()) {
    const { id, tripId, text } = message;
    try {
      confirmMessage(tripId, await sendChatMessage(tripId, { id, text }));
    } catch (error) {
      if (error instanceof ApiError && error.isTransient) break;
      setRefusalMessage(id, getErrorMessage(error));
    }
  }
  isFlushing = false;
}

export function queueChatMessage(tripId: string, text: string): void {
  const message = { id: randomUUID(), tripId, text: text.trim(), refusalMessage: null };
  useChatStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
  void flushChatOutbox();
}

export function retryChatMessage(messageId: string): void {
  setRefusalMessage(messageId, null);
  void flushChatOutbox();
}

export function setChatDraft(draft: string): void {
  useChatStore.setState({ draft });
}

function eraseChat(): void {
  useChatStore.setState(EMPTY_STATE);
  queryClient.removeQueries({ queryKey: ['chat'] });
}

useTripStore.subscribe(({ trip }, { trip: previousTrip }) => {
  const isSameChat = isContactTrip(trip) && trip.id === previousTrip?.id;
  if (isContactTrip(previousTrip) && !isSameChat) eraseChat();
});

onSessionEnd(eraseChat);
