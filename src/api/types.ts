import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

export type RequestBody<Id extends keyof operations> = JsonOf<operations[Id]['requestBody']>;
export type ResponseBody<Id extends keyof operations> = operations[Id]['responses'] extends {
  200: infer Response;
}
  ? JsonOf<Response>
  : never;

export type Account = Schemas['Account'];
export type Coordinates = Schemas['Coordinates'];
export type DriverPosition = Schemas['DriverPosition'];
export type Gender = Schemas['Gender'];
export type Offer = Schemas['Offer'];
export type Place = Schemas['Place'];
export type ServerEvent = Schemas['ServerEvent'];
export type Stop = Schemas['Stop'];
export type Trip = Schemas['Trip'];
export type TripStatus = Schemas['TripStatus'];
export type TripSummary = Schemas['TripSummary'];
