// Generated from server/openapi.json by `npm run generate:api`.
export const RULES = {
  "signInCodeLength": 6,
  "searchTimeoutSeconds": 90,
  "offerTimeoutSeconds": 15,
  "arrivalRadiusMeters": 150,
  "noShowWaitSeconds": 300,
  "tripPingIntervalSeconds": 4,
  "idlePingIntervalSeconds": 15,
  "locationDelaySeconds": 60,
  "stuckTripSeconds": 900,
  "startPinLength": 4,
  "maxPingBatchLength": 200,
  "maxImageBytes": 10485760,
  "maxNameLength": 80,
  "maxAddressLength": 200,
  "maxPickupNoteLength": 140,
  "maxPlaceLabelLength": 30,
  "maxVehicleFieldLength": 40,
  "maxReasonLength": 500,
  "maxRatingCommentLength": 500,
  "maxReportLength": 1000,
  "maxChatMessageLength": 500,
  "banknotesMxn": [
    50,
    100,
    200,
    500,
    1000
  ]
} as const;
