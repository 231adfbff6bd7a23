const es = {
  otherLanguageName: 'English',
  label: 'Viaje compartido',
  liveLabel: 'Viaje compartido · En vivo',
  loading: 'Cargando el viaje…',
  unreachable: 'No pudimos cargar el viaje',
  retrying: 'Revisa tu conexión. Volveremos a intentarlo.',
  offline: 'Sin conexión. Volveremos a intentarlo.',
  unnamedDriver: 'El auto',
  requested: () => 'Buscando quién conduzca',
  accepted: (name: string) => `${name} va al punto de partida`,
  arrived: (name: string) => `${name} llegó al punto de partida`,
  in_progress: () => 'Viaje en curso',
  awaitingPosition: 'Esperando la ubicación',
  updated: (age: string) => `Actualizado hace ${age}`,
  driverDelayed: 'La ubicación del auto está retrasada. Ves la última que recibimos.',
  passengerPosition: 'La ubicación del auto está retrasada. Ves la de quien compartió el viaje.',
  eta: (minutes: number) => `Llega en ${minutes} min`,
  plate: (plate: string) => `Placas ${plate}`,
  map: 'Mapa con el auto y su ruta',
  recenter: 'Centrar',
  ended: 'Viaje terminado',
  completedAt: (time: string) => `Hora de término: ${time}`,
  cancelled: 'Se canceló antes de empezar.',
  noDriver: 'No hubo un auto disponible.',
  expired: 'Este enlace ya no está disponible.',
  revoked: 'Este viaje ya no se comparte',
  revokedHint: 'Quien te envió el enlace lo desactivó. Pídele uno nuevo.',
  malformed: 'El enlace está incompleto',
  malformedHint: 'Ábrelo desde el mensaje original o pide que te lo envíen otra vez.',
};

export type Messages = typeof es;

const en: Messages = {
  otherLanguageName: 'Español',
  label: 'Shared trip',
  liveLabel: 'Shared trip · Live',
  loading: 'Loading the trip…',
  unreachable: 'We could not load the trip',
  retrying: 'Check your connection. We will try again.',
  offline: 'No connection. We will try again.',
  unnamedDriver: 'The car',
  requested: () => 'Looking for a driver',
  accepted: (name) => `${name} is on the way to the pickup`,
  arrived: (name) => `${name} has arrived at the pickup`,
  in_progress: () => 'Trip in progress',
  awaitingPosition: 'Waiting for the location',
  updated: (age) => `Updated ${age} ago`,
  driverDelayed: 'Driver location delayed. This is the last one we received.',
  passengerPosition: "Driver location delayed. This is the passenger's location.",
  eta: (minutes) => `Arrives in ${minutes} min`,
  plate: (plate) => `Plate ${plate}`,
  map: 'Map with the car and its route',
  recenter: 'Recenter',
  ended: 'Trip ended',
  completedAt: (time) => `Finished at ${time}`,
  cancelled: 'It was cancelled before it started.',
  noDriver: 'No driver was available.',
  expired: 'This link is no longer available.',
  revoked: 'This trip is no longer shared',
  revokedHint: 'The sender turned this link off. Ask them for a new one.',
  malformed: 'This link is incomplete',
  malformedHint: 'Open it from the original message, or ask for it again.',
};

export const MESSAGES = { es, en };

export type Language = keyof typeof MESSAGES;

/** Returns the first of the browser's languages that the page has, or else Spanish. */
export function detectLanguage(): Language {
  const tag = navigator.languages.find((language) => /^(es|en)\b/.test(language));
  return tag?.startsWith('en') ? 'en' : 'es';
}
