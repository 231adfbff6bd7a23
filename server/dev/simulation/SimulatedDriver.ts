import { getSecondsBetween } from '../../src/config/clock.js';
import type { Context } from '../../src/context.js';
import type { Coordinates } from '../../src/geo/coordinates.js';
import type { LiveState, TripView } from '../../src/schemas/trips.js';
import type { CallApi } from './apiClient.js';
import { getRandomPoint, SimulatedCar } from './SimulatedCar.js';

const TRIP_METERS_PER_SECOND = 22;
const CRUISE_METERS_PER_SECOND = 6;
const CRUISE_RADIUS_METERS = 450;
const ANSWER_DELAY_SECONDS = 3;
const BOARDING_SECONDS = 10;

/** A driver who cruises around a point, answers offers and completes trips through the public API. */
export class SimulatedDriver {
  private car: SimulatedCar;
  private cruiseTarget: Coordinates | null = null;
  private isOnTrip = false;

  constructor(
    private readonly context: Context,
    private readonly callApi: CallApi,
    private center: Coordinates,
  ) {
    this.car = new SimulatedCar(context.router, getRandomPoint(center, CRUISE_RADIUS_METERS));
  }

  relocate(center: Coordinates): void {
    this.center = center;
    this.cruiseTarget = null;
    if (!this.isOnTrip) {
      this.car = new SimulatedCar(
        this.context.router,
        getRandomPoint(center, CRUISE_RADIUS_METERS),
      );
    }
  }

  async setOnline(online: boolean): Promise<void> {
    await this.callApi('PUT', '/driver/online', { online });
  }

  async runStep(elapsedSeconds: number, acceptsOffers: boolean): Promise<void> {
    const { trip, offer } = await this.callApi<LiveState>('GET', '/me/live');
    this.isOnTrip = trip !== null;
    if (trip) return this.advanceTrip(trip, elapsedSeconds);
    await this.cruise(elapsedSeconds);
    if (offer && !acceptsOffers) await this.callApi('POST', `/offers/${offer.id}/decline`);
    else if (offer && this.getSecondsSince(offer.sentAt) >= ANSWER_DELAY_SECONDS) {
      await this.callApi('POST', `/offers/${offer.id}/accept`);
    }
  }

  private getSecondsSince(timestamp: string): number {
    return getSecondsBetween(new Date(timestamp), this.context.clock.now());
  }

  private createPing(): object {
    return {
      location: this.car.location,
      heading: this.car.heading,
      recordedAt: this.context.clock.now(),
    };
  }

  private async cruise(elapsedSeconds: number): Promise<void> {
    this.cruiseTarget ??= getRandomPoint(this.center, CRUISE_RADIUS_METERS);
    // A random target may have no route; the next step picks another.
    const isFinished = await this.car
      .driveToward(this.cruiseTarget, CRUISE_METERS_PER_SECOND * elapsedSeconds)
      .catch(() => true);
    if (isFinished) this.cruiseTarget = null;
    await this.callApi('POST', '/driver/location', {
      sentAt: this.context.clock.now(),
      ping: this.createPing(),
    });
  }

  private async advanceTrip(trip: TripView, elapsedSeconds: number): Promise<void> {
    const target = trip.status === 'in_progress' ? trip.dropoff : trip.pickup;
    const isAtTarget = await this.car.driveToward(
      target.location,
      TRIP_METERS_PER_SECOND * elapsedSeconds,
    );
    const now = this.context.clock.now();
    await this.callApi('POST', `/trips/${trip.id}/pings`, {
      sentAt: now,
      pings: [{ ...this.createPing(), sequence: trip.lastSequence + 1 }],
    });
    if (!isAtTarget) return;

    const postTransition = (status: TripView['status']): Promise<TripView> =>
      this.callApi('POST', `/trips/${trip.id}/transitions`, {
        status,
        location: this.car.location,
        sequence: trip.lastSequence + 2,
        occurredAt: now,
        sentAt: now,
      });
    if (!trip.arrivedAt) {
      await postTransition('arrived');
    } else if (trip.startedAt) {
      const { fare } = await postTransition('completed');
      await this.callApi('POST', `/trips/${trip.id}/payment`, {
        status: 'collected',
        cashCollectedMxn: fare?.totalMxn,
      });
      this.center = trip.dropoff.location;
    } else if (!trip.requiresStartPin && this.getSecondsSince(trip.arrivedAt) >= BOARDING_SECONDS) {
      await postTransition('in_progress');
    }
  }
}
