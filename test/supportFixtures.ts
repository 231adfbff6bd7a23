import type { OperatorSettings, Person, SupportReport, SupportTrip } from '../src/api/support';
import { stubRoute } from './fakeApi';
import { buildPassenger, buildTrip, getTimestamp, VEHICLE } from './fixtures';
import { pressTab, renderApp } from './renderWithProviders';

export const OPERATOR_SETTINGS: OperatorSettings = {
  tariff: { baseCentavos: 2500, perKmCentavos: 750, perMinuteCentavos: 180, minimumCentavos: 4500 },
  planPriceMxn: 499,
  paymentInstructions: '',
  travelTimeFactor: 2.5,
};

export function buildPerson(overrides = {}): Person {
  return {
    id: 'passenger-1',
    name: 'Lucía Hernández',
    phone: '+525512345678',
    gender: 'woman',
    role: 'passenger',
    status: 'active',
    photoUrl: null,
    ratingAverage: null,
    ratingCount: 0,
    suspensionReason: null,
    createdAt: getTimestamp(),
    driver: null,
    application: null,
    documents: [],
    ...overrides,
  };
}

export function buildApplicant(revision = 'revision-1'): Person {
  return buildPerson({
    id: 'driver-1',
    name: 'Mariana Torres',
    phone: '+525587654321',
    role: 'driver',
    driver: {
      applicationStatus: 'submitted',
      submittedAt: getTimestamp(),
      vehicle: VEHICLE,
      online: false,
      lastSeenAt: null,
    },
    application: { revision, licenceNo: 'N12345678', rejectReason: null },
    documents: [{ kind: 'licence', url: '/images/licence-1' }],
  });
}

export function buildSupportTrip(overrides = {}): SupportTrip {
  return {
    ...buildTrip({ status: 'in_progress', startedAt: getTimestamp() }),
    passenger: buildPerson(),
    driver: buildApplicant(),
    silentSince: null,
    hasHighFare: false,
    distanceMethod: null,
    messages: [],
    ...overrides,
  };
}

export function buildSupportReport(overrides = {}): SupportReport {
  return {
    id: 'report-1',
    source: 'form',
    category: 'safety',
    text: 'Se desvió de la ruta',
    status: 'open',
    resolutionNote: null,
    createdAt: getTimestamp(-150),
    resolvedAt: null,
    reporter: { id: 'passenger-1', party: 'passenger', gender: 'woman' },
    trip: {
      id: 'trip-1',
      status: 'in_progress',
      plate: VEHICLE.plate,
      requestedAt: getTimestamp(),
    },
    ...overrides,
  };
}

export function stubPage(path: string, items: object[]) {
  return stubRoute(`GET ${path}`, { items, nextCursor: null });
}

/** Mounts the app for an agent, on the report queue or the tab named `tab`. */
export async function renderConsole(tab?: string) {
  await renderApp({ account: buildPassenger({ id: 'agent-1', role: 'agent' }) });
  if (tab) await pressTab(tab);
}
