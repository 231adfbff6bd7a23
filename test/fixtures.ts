import type { Account, Offer, Trip } from '../src/api/types';

export const PICKUP_LOCATION = { lat: 19.4117, lng: -99.1693 };
export const DROPOFF_LOCATION = { lat: 19.4352, lng: -99.1412 };
export const VEHICLE = { make: 'Nissan', model: 'Versa', color: 'Gris', plate: 'A12-BCD' };

export const FARE = {
  distanceKm: 3.9,
  durationMinutes: 15,
  baseCentavos: 2500,
  distanceCentavos: 2925,
  durationCentavos: 2700,
  minimumAdjustmentCentavos: 0,
  roundingCentavos: -25,
  totalMxn: 81,
};

export function getTimestamp(secondsFromNow = 0) {
  return new Date(Date.now() + secondsFromNow * 1000).toISOString();
}

export function buildPassenger(overrides = {}): Account {
  return {
    id: 'passenger-1',
    phone: '+525512345678',
    name: 'Lucía Hernández',
    gender: 'woman',
    role: 'passenger',
    photoUrl: null,
    ratingAverage: null,
    ratingCount: 0,
    status: 'active',
    suspensionReason: null,
    startPinEnabled: false,
    genderLocked: false,
    driver: null,
    ...overrides,
  };
}

export function buildDriver(driverOverrides = {}): Account {
  return buildPassenger({
    id: 'driver-1',
    name: 'Mariana Torres',
    role: 'driver',
    driver: {
      applicationStatus: 'approved',
      rejectReason: null,
      vehicle: VEHICLE,
      navApp: 'google_maps',
      womenPassengersOnly: false,
      online: false,
      offlineReason: null,
      ...driverOverrides,
    },
  });
}

export function buildTrip(overrides = {}): Trip {
  return {
    id: 'trip-1',
    version: 1,
    status: 'accepted',
    womenOnly: false,
    pickup: { address: 'Orizaba 152', area: 'Roma Norte', location: PICKUP_LOCATION },
    dropoff: { address: 'Palacio de Bellas Artes', area: 'Centro', location: DROPOFF_LOCATION },
    fareEstimateMxn: 79,
    fare: null,
    fareVoided: false,
    paymentStatus: null,
    counterpart: { firstName: 'Mariana', gender: 'woman', photoUrl: null, ratingAverage: 4.93 },
    vehicle: VEHICLE,
    pickupNote: null,
    banknoteMxn: null,
    estimateDistanceMeters: 3800,
    estimateDurationSeconds: 840,
    routePolyline: '',
    legPolyline: null,
    driverPosition: null,
    requiresStartPin: false,
    startPin: null,
    lastSequence: 0,
    cashCollectedMxn: null,
    cancelReason: null,
    requestedAt: getTimestamp(),
    searchDeadlineAt: getTimestamp(90),
    acceptedAt: getTimestamp(),
    arrivedAt: null,
    startedAt: null,
    endedAt: null,
    destinationChangedAt: null,
    ...overrides,
  };
}

export function buildOffer(overrides = {}): Offer {
  return {
    id: 'offer-1',
    fareEstimateMxn: 79,
    womenOnly: false,
    banknoteMxn: null,
    pickupArea: 'Roma Norte',
    pickupZone: { center: PICKUP_LOCATION, radiusMeters: 320 },
    pickupDistanceMeters: 900,
    pickupEtaSeconds: 180,
    dropoffArea: 'Centro',
    tripDistanceMeters: 3800,
    tripDurationSeconds: 840,
    sentAt: getTimestamp(),
    expiresAt: getTimestamp(15),
    ...overrides,
  };
}
