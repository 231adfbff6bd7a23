import { apiClient } from './client';
import type { RequestBody, ResponseBody, Schemas } from './types';

export type Subscription = Schemas['Subscription'];
export type SubscriptionStatus = Schemas['SubscriptionStatus'];

export async function getOwnSubscription(): Promise<ResponseBody<'getOwnSubscription'>> {
  return (await apiClient.get('/driver/subscription')).data;
}

export async function cancelSubscription(): Promise<ResponseBody<'cancelSubscription'>> {
  return (await apiClient.post('/driver/subscription/cancel')).data;
}

export async function getDriverSubscription(
  driverId: string,
): Promise<ResponseBody<'getDriverSubscription'>> {
  return (await apiClient.get(`/support/drivers/${driverId}/subscription`)).data;
}

export async function recordSubscriptionPayment(
  driverId: string,
  body: RequestBody<'recordSubscriptionPayment'>,
): Promise<ResponseBody<'recordSubscriptionPayment'>> {
  return (await apiClient.post(`/support/drivers/${driverId}/payments`, body)).data;
}
