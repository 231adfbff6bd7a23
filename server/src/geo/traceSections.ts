import { getSecondsBetween } from '../config/clock.js';
import { getDistanceMeters, getPathLengthMeters, type Coordinates } from './coordinates.js';
import { getPathProgress, measurePath } from './pathProgress.js';
import type { Router } from './router.js';
import { thinSegment, type TracePoint } from './traceFilters.js';

const MAX_MATCH_OFFSET_METERS = 60;
const MIN_MATCH_LENGTH_RATIO = 0.97;
const MAX_MATCH_LENGTH_RATIO = 1.06;
const FINE_STEP_METERS = 40;
const MIN_SPLIT_POINT_COUNT = 8;
/** Checking a match takes time quadratic in its length, on the event loop. */
const MAX_MATCH_POINT_COUNT = 80;
const MAX_PLAN_OFFSET_METERS = 30;
/** An unobserved car is not assumed to average more than this. */
const MAX_GAP_SPEED_METERS_PER_SECOND = 33;

/** A part of a drive and how it was measured. */
export interface Section {
  path: Coordinates[];
  distanceMeters: number;
  method: 'matched' | 'routed' | 'filtered_pings';
}

function createSection(path: Coordinates[], method: Section['method']): Section {
  return { path, distanceMeters: getPathLengthMeters(path), method };
}

/** Returns the longest distance that is charged for an unobserved interval. */
export function getReachMeters(start: Date, end: Date): number {
  return MAX_GAP_SPEED_METERS_PER_SECOND * getSecondsBetween(start, end);
}

function staysNear(points: Coordinates[], path: Coordinates[]): boolean {
  const measuredPath = measurePath(path);
  return points.every(
    (point) => getPathProgress(measuredPath, point).offsetMeters <= MAX_MATCH_OFFSET_METERS,
  );
}

/**
 * Matching can skip part of a trace, or loop around a block to obey a one-way street. The true
 * length lies between that of `thinnedPings`, which cut corners, and that of a finer, noisier sample.
 */
function isFaithfulMatch(
  path: Coordinates[],
  pings: TracePoint[],
  thinnedPings: Coordinates[],
): boolean {
  const pathMeters = getPathLengthMeters(path);
  const minMeters = getPathLengthMeters(thinnedPings) * MIN_MATCH_LENGTH_RATIO;
  const maxMeters =
    getPathLengthMeters(thinSegment(pings, FINE_STEP_METERS)) * MAX_MATCH_LENGTH_RATIO;
  return (
    pathMeters >= minMeters - MAX_MATCH_OFFSET_METERS &&
    pathMeters <= maxMeters + MAX_MATCH_OFFSET_METERS &&
    staysNear(path, pings) &&
    staysNear(thinnedPings, path)
  );
}

/** Matches `pings` to roads. Bisection narrows a failure, and only that part is left unmatched. */
export async function matchSegment(router: Router, pings: TracePoint[]): Promise<Section[]> {
  const thinnedPings = thinSegment(pings);
  if (thinnedPings.length >= 2 && thinnedPings.length <= MAX_MATCH_POINT_COUNT) {
    const path = await router.matchTrace(thinnedPings).catch(() => null);
    if (path && isFaithfulMatch(path, pings, thinnedPings)) return [createSection(path, 'matched')];
  }
  if (thinnedPings.length < MIN_SPLIT_POINT_COUNT) {
    return [createSection(thinnedPings, 'filtered_pings')];
  }
  const middleIndex = pings.findIndex((ping) => ping === thinnedPings[thinnedPings.length >> 1]);
  return [
    ...(await matchSegment(router, pings.slice(0, middleIndex + 1))),
    ...(await matchSegment(router, pings.slice(middleIndex))),
  ];
}

/** Returns the part of `plannedPath` from `from` to `to`, when both lie on it in that order. */
function findPlannedPart(
  plannedPath: Coordinates[],
  from: Coordinates,
  to: Coordinates,
): Coordinates[] | null {
  const measuredPath = measurePath(plannedPath);
  const start = getPathProgress(measuredPath, from);
  const end = getPathProgress(measuredPath, to);
  const isOnPlan = Math.max(start.offsetMeters, end.offsetMeters) <= MAX_PLAN_OFFSET_METERS;
  if (!isOnPlan || start.remainingMeters <= end.remainingMeters) return null;
  const innerPoints = measuredPath.filter(({ traveledMeters }) => {
    const remainingMeters = start.totalMeters - traveledMeters;
    return remainingMeters < start.remainingMeters && remainingMeters > end.remainingMeters;
  });
  return [from, ...innerPoints, to];
}

/**
 * Routes across a gap. A noisy fix can snap to the wrong carriageway and cause a long detour, so
 * the planned route is used where it is shorter. Without a drivable route the gap is crossed straight.
 */
export async function bridgeGap(
  router: Router,
  from: TracePoint,
  to: TracePoint,
  plannedPath: Coordinates[],
): Promise<Section> {
  const reachMeters = getReachMeters(from.recordedAt, to.recordedAt);
  const route = await router.findRoute(from, to, 'metering').catch(() => null);
  const [shortestSection] = [findPlannedPart(plannedPath, from, to), route?.path]
    .flatMap((path) => (path ? [createSection(path, 'routed')] : []))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  if (shortestSection && shortestSection.distanceMeters <= reachMeters) return shortestSection;
  return {
    path: [from, to],
    distanceMeters: Math.min(reachMeters, getDistanceMeters(from, to)),
    method: 'filtered_pings',
  };
}
