import type { ModelStatic, Sequelize } from 'sequelize';
import { defineAuditEntry, type AuditEntry } from './AuditEntry.js';
import { defineBlockedPair, type BlockedPair } from './BlockedPair.js';
import { defineChatMessage, type ChatMessage } from './ChatMessage.js';
import { defineDriverProfile, type DriverProfile } from './DriverProfile.js';
import { defineImage, type Image } from './Image.js';
import { defineLocationPing, type LocationPing } from './LocationPing.js';
import { defineOperatorSettings, type OperatorSettings } from './OperatorSettings.js';
import { defineRating, type Rating } from './Rating.js';
import { defineReport, type Report } from './Report.js';
import { defineSavedPlace, type SavedPlace } from './SavedPlace.js';
import { defineSession, type Session } from './Session.js';
import { defineShareLink, type ShareLink } from './ShareLink.js';
import { defineSignInCode, type SignInCode } from './SignInCode.js';
import { defineSubscription, type Subscription } from './Subscription.js';
import { defineTrip, type Trip } from './Trip.js';
import { defineTripOffer, type TripOffer } from './TripOffer.js';
import { defineTripTransition, type TripTransition } from './TripTransition.js';
import { defineUser, type User } from './User.js';

export interface Models {
  AuditEntry: ModelStatic<AuditEntry>;
  BlockedPair: ModelStatic<BlockedPair>;
  ChatMessage: ModelStatic<ChatMessage>;
  DriverProfile: ModelStatic<DriverProfile>;
  Image: ModelStatic<Image>;
  LocationPing: ModelStatic<LocationPing>;
  OperatorSettings: ModelStatic<OperatorSettings>;
  Rating: ModelStatic<Rating>;
  Report: ModelStatic<Report>;
  SavedPlace: ModelStatic<SavedPlace>;
  Session: ModelStatic<Session>;
  ShareLink: ModelStatic<ShareLink>;
  SignInCode: ModelStatic<SignInCode>;
  Subscription: ModelStatic<Subscription>;
  Trip: ModelStatic<Trip>;
  TripOffer: ModelStatic<TripOffer>;
  TripTransition: ModelStatic<TripTransition>;
  User: ModelStatic<User>;
}

export function defineModels(sequelize: Sequelize): Models {
  return {
    AuditEntry: defineAuditEntry(sequelize),
    BlockedPair: defineBlockedPair(sequelize),
    ChatMessage: defineChatMessage(sequelize),
    DriverProfile: defineDriverProfile(sequelize),
    Image: defineImage(sequelize),
    LocationPing: defineLocationPing(sequelize),
    OperatorSettings: defineOperatorSettings(sequelize),
    Rating: defineRating(sequelize),
    Report: defineReport(sequelize),
    SavedPlace: defineSavedPlace(sequelize),
    Session: defineSession(sequelize),
    ShareLink: defineShareLink(sequelize),
    SignInCode: defineSignInCode(sequelize),
    Subscription: defineSubscription(sequelize),
    Trip: defineTrip(sequelize),
    TripOffer: defineTripOffer(sequelize),
    TripTransition: defineTripTransition(sequelize),
    User: defineUser(sequelize),
  };
}
