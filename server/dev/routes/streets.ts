import { Hono } from 'hono';
import type { AppEnvironment } from '../../src/middleware/environment.js';

const MAX_SEGMENT_COUNT = 30_000;

/** The imported streets inside a bounding box, for the stand-in map. Points are `[lng, lat]`. */
export const streetRoutes = new Hono<AppEnvironment>().get('/streets', async (c) => {
  const { west, south, east, north } = c.req.query();
  return c.json(
    await c.var.context.database.query(
      `SELECT road_class ~ '^(motorway|trunk|primary|secondary)' AS "isMajor",
              translate(geometry::text, '()', '[]')::json AS points
       FROM road_segments WHERE bounds && box(point($west, $south), point($east, $north))
       ORDER BY 1 DESC LIMIT ${MAX_SEGMENT_COUNT}`,
      { west, south, east, north },
    ),
  );
});
