import { defineTranslations } from './defineTranslations';

export const sharing = defineTranslations({
  es: {
    button: 'Compartir',
    title: 'Comparte tu viaje',
    description:
      'Quien tenga el enlace verá el auto en vivo, las placas y cuánto falta para llegar. No necesita la app y no verá ningún teléfono.',
    fallbackNote:
      'Si se retrasa la ubicación del auto, mostraremos la tuya mientras tengas la app abierta.',
    active: 'Estás compartiendo este viaje',
    share: 'Compartir viaje',
    shareHint: 'Por WhatsApp, SMS u otra app',
    copy: 'Copiar enlace',
    copied: 'Enlace copiado',
    stop: 'Dejar de compartir',
    stopHint: 'El enlace que enviaste dejará de funcionar',
    stopped: 'Dejaste de compartir el viaje',
    message: 'Sigue mi viaje en Parejo: {{url}}',
    messageWithVehicle: 'Sigue mi viaje en Parejo ({{vehicle}}, placas {{plate}}): {{url}}',
  },
  en: {
    button: 'Share trip',
    title: 'Share your trip',
    description:
      'Anyone with the link sees the car live, its plate and the time to arrival. They need no app and see no phone numbers.',
    fallbackNote: "If the car's location is delayed, we show yours while the app is open.",
    active: 'You are sharing this trip',
    share: 'Send trip link',
    shareHint: 'By WhatsApp, SMS or another app',
    copy: 'Copy link',
    copied: 'Link copied',
    stop: 'Stop sharing',
    stopHint: 'The link you sent will stop working',
    stopped: 'You stopped sharing the trip',
    message: 'Follow my trip on Parejo: {{url}}',
    messageWithVehicle: 'Follow my trip on Parejo ({{vehicle}}, plate {{plate}}): {{url}}',
  },
});
