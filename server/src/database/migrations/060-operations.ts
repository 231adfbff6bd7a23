export const sql = `
-- Every ping rewrites a profile, so vacuum must keep up for the nearest-driver index to stay small.
ALTER TABLE driver_profiles SET (autovacuum_vacuum_cost_delay = 0);
`;
