import type { Application } from '../src/api/applications';
import type { EarningsSummary, EarningsTrip } from '../src/api/earnings';
import type { Subscription } from '../src/api/subscriptions';
import { VEHICLE } from './fixtures';

const DOCUMENT_KINDS = ['licence', 'ine', 'registration', 'insurance'] as const;

export const EMPTY_APPLICATION: Application = {
  submission: null,
  documents: [],
  draftDocuments: [],
};

export function buildApplication(status: Application['submission']['status']): Application {
  return {
    submission: {
      status,
      rejectReason: null,
      submittedAt: '2027-01-11T18:00:00Z',
      details: { ...VEHICLE, licenceNo: 'N12345678' },
    },
    documents: DOCUMENT_KINDS.map((kind) => ({ kind, url: `/images/${kind}` })),
    draftDocuments: [],
  };
}

/** Its times are local, so that their formatted dates do not depend on the machine's time zone. */
export function buildSubscription(overrides = {}): Subscription {
  return {
    status: 'active',
    priceMxn: 499,
    currentPeriodEnd: '2027-02-11T12:00:00',
    usableUntil: '2027-02-14T12:00:00',
    paymentInstructions: 'Pay at the office',
    paymentReference: '1000001',
    lastPayment: null,
    ...overrides,
  };
}

export const NO_SUBSCRIPTION = buildSubscription({
  status: 'none',
  currentPeriodEnd: null,
  usableUntil: null,
});

export function buildEarningsSummary(overrides = {}): EarningsSummary {
  return {
    totalMxn: 217,
    tripCount: 2,
    firstDate: '2027-01-11',
    lastDate: '2027-01-17',
    previousDate: '2027-01-10',
    nextDate: null,
    buckets: [
      { date: '2027-01-11', hour: 0, totalMxn: 136, tripCount: 1 },
      { date: '2027-01-12', hour: 0, totalMxn: 81, tripCount: 1 },
    ],
    ...overrides,
  };
}

export function buildEarningsTrip(overrides = {}): EarningsTrip {
  return {
    id: 'trip-1',
    date: '2027-01-11',
    time: '22:05',
    pickupArea: 'Del Valle',
    dropoffArea: 'Roma',
    distanceKm: 10,
    durationMin: 20,
    fareMxn: 136,
    fareVoided: false,
    paymentStatus: 'collected',
    ...overrides,
  };
}
