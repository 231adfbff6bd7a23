import { getSecondsBetween } from '../config/clock.js';
import { RULES } from '../config/rules.js';
import { getDistanceMeters, interpolateCoordinates, type Coordinates } from './coordinates.js';

export interface TracePoint extends Coordinates {
  recordedAt: Date;
}

const MAX_SPEED_METERS_PER_SECOND = 45;

/** Noise adds little to a step this long, and a parked car's jitter does not reach it. */
const MIN_STEP_METERS = 80;

const GAP_SECONDS = 30;
const SMOOTHING_RADIUS_SECONDS = 30;
const MIN_SMOOTHING_POINT_COUNT = 5;
const MIN_STOP_SPREAD_METERS = 25;
const MAX_STOP_SPREAD_METERS = 70;
const JITTER_SPREAD_STEPS = 1.3;
const NOISE_ALLOWANCE_METERS = 30;
/** A turn takes a ping off the line between its neighbors by less than this for each second between pings. */
const SPIKE_METERS_PER_SECOND = 18;
const MAX_SPIKE_POINT_COUNT = 5;
const MAX_EXCURSION_SECONDS = 45;
const MAX_EDGE_OUTLIER_SECONDS = 10;
/** Bounds the work on a trace that is mostly jumps. */
const MAX_OUTLIER_RUN_COUNT = 200;

/** Consecutive points to drop. The highest `score` goes first, since it distorts its neighbors. */
interface OutlierRun {
  startIndex: number;
  length: number;
  score: number;
}

function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? NaN;
}

function getIntervalSeconds(from: TracePoint, to: TracePoint): number {
  return getSecondsBetween(from.recordedAt, to.recordedAt);
}

export function isGap(from: TracePoint, to: TracePoint): boolean {
  return getIntervalSeconds(from, to) > GAP_SECONDS;
}

function splitTrace(
  trace: TracePoint[],
  isBoundary: (from: TracePoint, to: TracePoint) => boolean,
): TracePoint[][] {
  const segments: TracePoint[][] = [];
  trace.forEach((point, index) => {
    const previous = trace[index - 1];
    if (!previous || isBoundary(previous, point)) segments.push([]);
    segments.at(-1)?.push(point);
  });
  return segments;
}

/** A phone that loses the signal repeats its last fix, which would hide the gap. */
function removeRepeats(trace: TracePoint[]): TracePoint[] {
  return trace.filter((point, index) => {
    const previous = trace[index - 1];
    return !previous || getDistanceMeters(previous, point) > 0;
  });
}

/** Replaces each point of a stopped car with the median of its neighbors in time. */
function smoothStops(trace: TracePoint[]): TracePoint[] {
  return trace.map((point, index) => {
    // Pings are at least a second apart, which bounds the indexes of the neighbors.
    const neighbors = trace
      .slice(Math.max(0, index - SMOOTHING_RADIUS_SECONDS), index + SMOOTHING_RADIUS_SECONDS + 1)
      .filter((other) => Math.abs(getIntervalSeconds(point, other)) <= SMOOTHING_RADIUS_SECONDS);
    if (neighbors.length < MIN_SMOOTHING_POINT_COUNT) return point;
    const center = {
      lat: getMedian(neighbors.map(({ lat }) => lat)),
      lng: getMedian(neighbors.map(({ lng }) => lng)),
    };
    const spreadMeters = getMedian(neighbors.map((other) => getDistanceMeters(center, other)));
    const stepMeters = getMedian(
      neighbors.slice(1).map((other, index) => getDistanceMeters(neighbors[index] ?? other, other)),
    );
    // Jitter spreads about as far as one step between pings; a crawling car covers several.
    const isJitter =
      spreadMeters < Math.min(MAX_STOP_SPREAD_METERS, JITTER_SPREAD_STEPS * stepMeters);
    return isJitter || spreadMeters < MIN_STOP_SPREAD_METERS ? { ...point, ...center } : point;
  });
}

function isTooFast(from: TracePoint, to: TracePoint): boolean {
  const reachMeters = MAX_SPEED_METERS_PER_SECOND * getIntervalSeconds(from, to);
  return getDistanceMeters(from, to) > reachMeters + NOISE_ALLOWANCE_METERS;
}

/** Returns the briefest run of points that impossible speeds cut off, preferring one cut at both ends. */
function findUnreachableRun(trace: TracePoint[]): OutlierRun | undefined {
  const isJump = (toIndex: number): boolean => {
    const [from, to] = [trace[toIndex - 1], trace[toIndex]];
    return Boolean(from && to && isTooFast(from, to));
  };
  let outlier: OutlierRun | undefined;
  let startIndex = 0;
  for (const run of splitTrace(trace, (from, to) => isGap(from, to) || isTooFast(from, to))) {
    const [first, last] = [run[0], run.at(-1)];
    const jumpCount = Number(isJump(startIndex)) + Number(isJump(startIndex + run.length));
    const maxSeconds = jumpCount === 2 ? MAX_EXCURSION_SECONDS : MAX_EDGE_OUTLIER_SECONDS;
    const isBrief = first && last && getIntervalSeconds(first, last) <= maxSeconds;
    const score = jumpCount + 1 / run.length;
    if (jumpCount > 0 && isBrief && score > (outlier?.score ?? 0)) {
      outlier = { startIndex, length: run.length, score };
    }
    startIndex += run.length;
  }
  return outlier;
}

/** Returns how far the nearest point of `run` is from a steady drive from `from` to `to`, in tolerances. */
function scoreSpike(from: TracePoint, run: TracePoint[], to: TracePoint): number {
  const spanSeconds = getIntervalSeconds(from, to);
  const stepSeconds = Math.max(RULES.tripPingIntervalSeconds, spanSeconds / (run.length + 1));
  const offsets = run.map((point) => {
    const fraction = getIntervalSeconds(from, point) / spanSeconds || 0;
    return getDistanceMeters(point, interpolateCoordinates(from, to, fraction));
  });
  return Math.min(...offsets) / (SPIKE_METERS_PER_SECOND * stepSeconds);
}

/** Returns the run of points that lies farthest off the line between the points around it. */
function findSpike(trace: TracePoint[]): OutlierRun | undefined {
  let spike: OutlierRun | undefined;
  trace.forEach((from, index) => {
    const startIndex = index + 1;
    for (let length = 1; length <= MAX_SPIKE_POINT_COUNT; length++) {
      const to = trace[startIndex + length];
      if (!to || isGap(from, to)) return;
      if (isTooFast(from, to)) continue;
      const score = scoreSpike(from, trace.slice(startIndex, startIndex + length), to);
      if (score > (spike?.score ?? 1)) spike = { startIndex, length, score };
    }
  });
  return spike;
}

function removeJumps(trace: TracePoint[]): TracePoint[] {
  const points = [...trace];
  for (let runCount = 0; runCount < MAX_OUTLIER_RUN_COUNT; runCount++) {
    const run = findUnreachableRun(points) ?? findSpike(points);
    if (!run) break;
    points.splice(run.startIndex, run.length);
  }
  return points;
}

/** Keeps points `stepMeters` apart. A segment that moves also keeps its end. */
export function thinSegment(segment: TracePoint[], stepMeters = MIN_STEP_METERS): TracePoint[] {
  const points: TracePoint[] = [];
  for (const point of segment) {
    const previous = points.at(-1);
    if (!previous || getDistanceMeters(previous, point) >= stepMeters) points.push(point);
  }
  const [lastKept, end] = [points.at(-1), segment.at(-1)];
  if (points.length < 2 || !lastKept || !end) return points;
  const isEndNear = getDistanceMeters(lastKept, end) < NOISE_ALLOWANCE_METERS;
  return [...(isEndNear ? points.slice(0, -1) : points), end];
}

/** Removes jitter and jumps from `trace`, and splits it where the car moved unobserved. */
export function cleanTrace(trace: TracePoint[]): TracePoint[][] {
  const points = removeJumps(smoothStops(removeRepeats(trace)));
  return splitTrace(
    points,
    (from, to) =>
      (isGap(from, to) || isTooFast(from, to)) && getDistanceMeters(from, to) >= MIN_STEP_METERS,
  );
}
