import { Hono } from 'hono';
import type { Coordinates } from '../../src/geo/coordinates.js';
import type { Simulation } from '../simulation/simulation.js';

/** The dev menu's controls. `getSimulation` is lazy, because the simulation needs a listening server. */
export function createSimulationRoutes(getSimulation: () => Simulation): Hono {
  return new Hono()
    .put('/driver-center', async (c) => {
      await getSimulation().setDriverCenter(
        (await c.req.json<{ center: Coordinates | null }>()).center,
      );
      return c.json({});
    })
    .post('/ride-requests', async (c) => {
      await getSimulation().requestRide(await c.req.json<Coordinates>());
      return c.json({});
    });
}
