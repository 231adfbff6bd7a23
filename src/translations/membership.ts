import { defineTranslations } from './defineTranslations';

export const membership = defineTranslations({
  es: {
    errors: {
      application_not_approved: 'Tu solicitud aún no está aprobada.',
      subscription_inactive: 'Necesitas una suscripción activa para conectarte.',
    },
  },
  en: {
    errors: {
      application_not_approved: 'Your application is not approved yet.',
      subscription_inactive: 'You need an active subscription to go online.',
    },
  },
});
