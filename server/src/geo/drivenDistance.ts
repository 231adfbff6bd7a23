import { getSecondsBetween } from '../config/clock.js';
import { getDistanceMeters, type Coordinates } from './coordinates.js';
import type { Router } from './router.js';
import { cleanTrace, isGap, type TracePoint } from './traceFilters.js';
import { bridgeGap, getReachMeters, matchSegment, type Section } from './traceSections.js';

export const DISTANCE_METHODS = ['matched', 'routed', 'filtered_pings', 'planned_route'] as const;

export type DistanceMethod = (typeof DISTANCE_METHODS)[number];

const MAX_START_DELAY_SECONDS = 10;
const DROPOFF_RADIUS_METERS = 150;

export interface Drive {
  /** Pings up to `endedAt`, in order of time. */
  trace: TracePoint[];
  startedAt: Date;
  endedAt: Date;
  pickup: Coordinates;
  dropoff: Coordinates;
  /** Where the driver ended the trip, when known. */
  endLocation: Coordinates | null;
  plannedPath: Coordinates[];
  plannedDistanceMeters: number;
}

export interface DrivenDistance {
  distanceMeters: number;
  path: Coordinates[];
  /** The method that measured most of the distance. */
  method: DistanceMethod;
}

function isAtDropoff({ dropoff }: Drive, location: Coordinates): boolean {
  return getDistanceMeters(location, dropoff) <= DROPOFF_RADIUS_METERS;
}

/** Treats an end position that the car cannot have reached, such as 0,0, as unknown. */
function removeUnreachableEnd(drive: Drive): Drive {
  const { endLocation, pickup, startedAt, endedAt } = drive;
  if (!endLocation || isAtDropoff(drive, endLocation)) return drive;
  const isReachable = getDistanceMeters(pickup, endLocation) <= getReachMeters(startedAt, endedAt);
  return isReachable ? drive : { ...drive, endLocation: null };
}

/** Extends the trace to the trip's start and end where the pings do not reach them. */
function addEndpoints(drive: Drive): TracePoint[] {
  const { trace, startedAt, endedAt, endLocation } = drive;
  const start = { ...drive.pickup, recordedAt: startedAt };
  const end = { ...(endLocation ?? drive.dropoff), recordedAt: endedAt };
  const lastPing = trace.at(-1) ?? start;
  const startDelaySeconds = getSecondsBetween(startedAt, trace[0]?.recordedAt ?? endedAt);
  const isEndPlausible = isGap(lastPing, end)
    ? getDistanceMeters(lastPing, end) <= getReachMeters(lastPing.recordedAt, endedAt)
    : endLocation !== null;
  return [
    ...(startDelaySeconds > MAX_START_DELAY_SECONDS ? [start] : []),
    ...trace,
    ...(isEndPlausible ? [end] : []),
  ];
}

/** Without pings, a trip is taken to have followed its plan unless it cannot have reached the dropoff. */
function isPlanTheOnlyEvidence(drive: Drive): boolean {
  const { trace, endLocation, startedAt, endedAt } = drive;
  if (trace.some((point) => point.recordedAt > startedAt)) return false;
  return endLocation
    ? isAtDropoff(drive, endLocation)
    : drive.plannedDistanceMeters <= getReachMeters(startedAt, endedAt);
}

function sumMeters(sections: Section[]): number {
  return sections.reduce((total, section) => total + section.distanceMeters, 0);
}

function getMainMethod(sections: Section[]): DistanceMethod {
  const getMeters = (method: DistanceMethod): number =>
    sumMeters(sections.filter((section) => section.method === method));
  return DISTANCE_METHODS.reduce(
    (mainMethod, method) => (getMeters(method) > getMeters(mainMethod) ? method : mainMethod),
    'filtered_pings',
  );
}

/** Measures the distance that the car drove. It resolves even when every call to `router` rejects. */
export async function measureDrivenDistance(
  router: Router,
  reportedDrive: Drive,
): Promise<DrivenDistance> {
  const drive = removeUnreachableEnd(reportedDrive);
  const { plannedPath, plannedDistanceMeters } = drive;
  if (isPlanTheOnlyEvidence(drive)) {
    return { distanceMeters: plannedDistanceMeters, path: plannedPath, method: 'planned_route' };
  }
  const sections: Section[] = [];
  let gapStart: TracePoint | undefined;
  for (const segment of cleanTrace(addEndpoints(drive))) {
    const matchedSections = await matchSegment(router, segment);
    // A gap runs between the matched positions of the pings around it, at the pings' times.
    const gapEnd = segment[0] && { ...segment[0], ...matchedSections[0]?.path[0] };
    if (gapStart && gapEnd) sections.push(await bridgeGap(router, gapStart, gapEnd, plannedPath));
    sections.push(...matchedSections);
    const lastPing = segment.at(-1);
    gapStart = lastPing && { ...lastPing, ...matchedSections.at(-1)?.path.at(-1) };
  }
  return {
    distanceMeters: sumMeters(sections),
    path: sections.flatMap((section) => section.path),
    method: getMainMethod(sections),
  };
}
