import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export async function listChatMessages(tripId: string): Promise<ResponseBody<'listChatMessages'>> {
  return (await apiClient.get(`/trips/${tripId}/messages`)).data;
}

export async function sendChatMessage(
  tripId: string,
  body: RequestBody<'sendChatMessage'>,
): Promise<ResponseBody<'sendChatMessage'>> {
  return (await apiClient.post(`/trips/${tripId}/messages`, body)).data;
}

export async function markChatMessagesRead(
  tripId: string,
  body: RequestBody<'markChatMessagesRead'>,
): Promise<ResponseBody<'markChatMessagesRead'>> {
  return (await apiClient.post(`/trips/${tripId}/messages/read`, body)).data;
}
