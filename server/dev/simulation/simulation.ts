import type { Context } from '../../src/context.js';
import type { Coordinates } from '../../src/geo/coordinates.js';
import type { Job } from '../../src/jobs/scheduler.js';
import type { AccountOptions } from '../accounts.js';
import { createApiClient } from './apiClient.js';
import { SimulatedDriver } from './SimulatedDriver.js';
import { isSearching, requestSimulatedRide } from './simulatedPassenger.js';

export const STEP_SECONDS = 2;

/** Parque México, where the preview's simulated location starts. */
export const INITIAL_CENTER = { lat: 19.4117, lng: -99.1693 };

const PASSENGER: AccountOptions = {
  role: 'passenger',
  phone: '+525550000100',
  name: 'Valeria Simulada',
  gender: 'woman',
};

const DRIVERS: AccountOptions[] = [
  {
    role: 'driver',
    phone: '+525550000101',
    name: 'Ana Simulada',
    gender: 'woman',
    vehicle: { plate: 'S01-ABC' },
  },
  {
    role: 'driver',
    phone: '+525550000102',
    name: 'Luis Simulado',
    gender: 'man',
    vehicle: { make: 'Volkswagen', model: 'Vento', color: 'Azul', plate: 'S02-DEF' },
  },
  {
    role: 'driver',
    phone: '+525550000103',
    name: 'Rosa Simulada',
    gender: 'woman',
    vehicle: { make: 'Kia', model: 'Forte', color: 'Negro', plate: 'S03-GHJ' },
  },
  {
    role: 'driver',
    phone: '+525550000104',
    name: 'Raúl Simulado',
    gender: 'man',
    vehicle: { make: 'Toyota', model: 'Yaris', color: 'Blanco', plate: 'S04-KLM' },
  },
];

export interface Simulation {
  job: Job;
  /** Sets the simulated drivers online around `center`, or offline when it is null. */
  setDriverCenter(center: Coordinates | null): Promise<void>;
  requestRide(location: Coordinates): Promise<void>;
}

export async function createSimulation(context: Context, apiUrl: string): Promise<Simulation> {
  const passengerApi = await createApiClient(context, apiUrl, PASSENGER);
  const driverApis = await Promise.all(
    DRIVERS.map((account) => createApiClient(context, apiUrl, account)),
  );
  const drivers = driverApis.map(
    (callApi) => new SimulatedDriver(context, callApi, INITIAL_CENTER),
  );

  /** An agent may have suspended one simulated driver; the others go on. */
  async function runForEachDriver(
    operation: (driver: SimulatedDriver) => Promise<void>,
  ): Promise<void> {
    await Promise.all(
      drivers.map((driver) =>
        operation(driver).catch((error: unknown) =>
          context.logger.debug({ err: error }, 'Simulated driver failed'),
        ),
      ),
    );
  }

  const simulation: Simulation = {
    job: {
      name: 'runSimulationStep',
      intervalMs: STEP_SECONDS * 1000,
      async run() {
        // The simulated passenger's ride is left for the person who is trying the driver's role.
        const acceptsOffers = !(await isSearching(passengerApi));
        await runForEachDriver((driver) => driver.runStep(STEP_SECONDS, acceptsOffers));
      },
    },
    setDriverCenter: (center) =>
      runForEachDriver((driver) => {
        if (center) driver.relocate(center);
        return driver.setOnline(center !== null);
      }),
    requestRide: (location) => requestSimulatedRide(passengerApi, location),
  };
  await simulation.setDriverCenter(INITIAL_CENTER);
  return simulation;
}
