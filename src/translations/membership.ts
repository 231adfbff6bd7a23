import { defineTranslations } from './defineTranslations';

export const membership = defineTranslations({
  es: {
    errors: {
      application_not_approved: 'Tu solicitud aún no está aprobada.',
      document_missing: 'Falta la foto de un documento.',
      invalid_licence_no: 'Escribe el número como aparece en tu licencia.',
      invalid_plate: 'Escribe las placas como aparecen en tu auto, por ejemplo A01-AAA.',
      plate_taken: 'Estas placas ya están registradas en otra cuenta.',
      subscription_inactive: 'Necesitas una suscripción activa para conectarte.',
    },
  },
  en: {
    errors: {
      application_not_approved: 'Your application is not approved yet.',
      document_missing: 'A document photo is missing.',
      invalid_licence_no: 'Type the number as it appears on your licence.',
      invalid_plate: 'Type the plate as it appears on your car, such as A01-AAA.',
      plate_taken: 'This plate is already registered to another account.',
      subscription_inactive: 'You need an active subscription to go online.',
    },
  },
});
