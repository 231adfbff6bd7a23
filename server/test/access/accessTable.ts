import { randomUUID } from 'node:crypto';
import { DROPOFF, PICKUP } from '../support/rides.js';
import { START_TIME } from '../support/testServer.js';

interface AccessRow {
  /** Who may call the operation; `new` is an account without a role. Empty for a public operation. */
  roles: ('passenger' | 'driver' | 'agent' | 'new')[];
  allowsSuspended?: boolean;
  /** What `{id}` names, when only its owner may use it. */
  record?: 'trip' | 'offer' | 'image' | 'savedPlace';
  /** A valid body, so that the ownership check is reached. */
  body?: object;
}

const PUBLIC: AccessRow = { roles: [] };
const ANYONE: AccessRow = { roles: ['passenger', 'driver', 'agent', 'new'] };
const PASSENGER: AccessRow = { roles: ['passenger'] };
const DRIVER: AccessRow = { roles: ['driver'] };
const PARTY: AccessRow = { roles: ['passenger', 'driver'] };
const AGENT: AccessRow = { roles: ['agent'] };

const allowsSuspended = true;
const requestKey = randomUUID();
const { location } = PICKUP;

export const ACCESS_TABLE: Record<string, AccessRow> = {
  checkLiveness: PUBLIC,
  checkReadiness: PUBLIC,
  requestCode: PUBLIC,
  verifyCode: PUBLIC,
  getPrivacyNotice: PUBLIC,
  getSharedTrip: PUBLIC,

  signOut: { ...ANYONE, allowsSuspended },
  getAccount: { ...ANYONE, allowsSuspended },
  deleteAccount: { ...ANYONE, allowsSuspended },
  exportAccount: { ...ANYONE, allowsSuspended },
  updateAccount: { roles: ['passenger', 'driver', 'agent'] },
  setUpProfile: ANYONE,
  setProfilePhoto: ANYONE,
  getImage: { ...ANYONE, allowsSuspended, record: 'image' },

  searchPlaces: PASSENGER,
  reverseGeocode: { ...PARTY, allowsSuspended },
  createEstimate: PASSENGER,
  getPlaceShortcuts: PASSENGER,
  savePlace: PASSENGER,
  deleteSavedPlace: { ...PASSENGER, record: 'savedPlace' },
  getNearbyCars: PASSENGER,
  checkWomenDrivers: PASSENGER,

  getLiveState: { ...PARTY, allowsSuspended },
  listTrips: PARTY,
  requestTrip: PASSENGER,
  getTrip: { ...PARTY, allowsSuspended, record: 'trip' },
  rebookTrip: { ...PASSENGER, record: 'trip', body: { requestKey } },
  cancelTrip: { ...PASSENGER, allowsSuspended, record: 'trip' },
  waiveStartPin: { ...PASSENGER, allowsSuspended, record: 'trip' },
  estimateNewDestination: { ...PASSENGER, record: 'trip', body: DROPOFF },
  changeDestination: { ...PASSENGER, record: 'trip', body: DROPOFF },

  checkEligibility: DRIVER,
  setOnline: DRIVER,
  updateDriverPreferences: DRIVER,
  acceptOffer: { ...DRIVER, record: 'offer' },
  declineOffer: { ...DRIVER, record: 'offer' },
  postIdlePing: { ...DRIVER, allowsSuspended },
  postTripPings: {
    ...DRIVER,
    allowsSuspended,
    record: 'trip',
    body: { sentAt: START_TIME, pings: [{ sequence: 9, location, recordedAt: START_TIME }] },
  },
  postTransition: {
    ...DRIVER,
    allowsSuspended,
    record: 'trip',
    body: { status: 'arrived', location, sequence: 10, occurredAt: START_TIME, sentAt: START_TIME },
  },
  recordPayment: { ...DRIVER, allowsSuspended, record: 'trip', body: { status: 'unpaid' } },

  getOwnApplication: DRIVER,
  submitApplication: DRIVER,
  uploadDraftDocument: DRIVER,
  discardDraftDocuments: DRIVER,
  getOwnSubscription: DRIVER,
  cancelSubscription: DRIVER,
  getEarnings: DRIVER,
  listEarningsTrips: DRIVER,
  exportEarnings: DRIVER,

  getTripRatings: { ...PARTY, record: 'trip' },
  rateTrip: { ...PARTY, record: 'trip', body: { stars: 5 } },
  listOwnReports: PARTY,
  getTripReports: { ...PARTY, allowsSuspended, record: 'trip' },
  submitReport: {
    ...PARTY,
    allowsSuspended,
    record: 'trip',
    body: { requestKey, category: 'other', text: 'Olvidé mi mochila' },
  },
  alertSupport: { ...PARTY, allowsSuspended, record: 'trip' },
  reportStuckTrip: { ...PASSENGER, allowsSuspended, record: 'trip' },

  getShareLink: { ...PARTY, allowsSuspended, record: 'trip' },
  createShareLink: { ...PARTY, allowsSuspended, record: 'trip' },
  stopSharing: { ...PARTY, allowsSuspended, record: 'trip' },
  putPassengerPosition: { ...PASSENGER, allowsSuspended, record: 'trip', body: { location } },

  listChatMessages: { ...PARTY, allowsSuspended, record: 'trip' },
  sendChatMessage: { ...PARTY, record: 'trip', body: { id: requestKey, text: 'Hola' } },
  markChatMessagesRead: {
    ...PARTY,
    allowsSuspended,
    record: 'trip',
    body: { lastMessageId: requestKey },
  },
  createRelayCredentials: { ...PARTY, record: 'trip' },

  getDriverSubscription: AGENT,
  recordSubscriptionPayment: AGENT,
  listApplications: AGENT,
  decideApplication: AGENT,
  getQueueCounts: AGENT,
  getOperations: AGENT,
  listOnlineDrivers: AGENT,
  getOperatorSettings: AGENT,
  updateOperatorSettings: AGENT,
  searchPeople: AGENT,
  getPerson: AGENT,
  suspendPerson: AGENT,
  reinstatePerson: AGENT,
  changeGender: AGENT,
  listAuditEntries: AGENT,
  listReportQueue: AGENT,
  getSupportReport: AGENT,
  resolveReport: AGENT,
  listSupportTrips: AGENT,
  listPersonTrips: AGENT,
  getSupportTrip: AGENT,
  closeTrip: AGENT,
  voidTripFare: AGENT,
};
