export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECONDS_PER_DAY = 86_400;

export function addSeconds(date: Date, seconds: number): Date {
  return new Date(date.getTime() + seconds * 1000);
}

export function getSecondsBetween(start: Date, end: Date): number {
  return (end.getTime() - start.getTime()) / 1000;
}
