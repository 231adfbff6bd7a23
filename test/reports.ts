import { getTimestamp } from './fixtures';

export function buildReport(overrides = {}) {
  return {
    id: 'report-1',
    tripId: 'trip-1',
    source: 'form',
    category: 'route',
    text: 'Took a detour',
    status: 'open',
    resolutionNote: null,
    createdAt: getTimestamp(),
    resolvedAt: null,
    ...overrides,
  };
}
