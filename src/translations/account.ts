import { defineTranslations } from './defineTranslations';

export const account = defineTranslations({
  es: {
    title: 'Cuenta',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Para volver a entrar necesitarás un código por SMS.',
    errors: {
      invalid_phone: 'Escribe los 10 dígitos de un celular de México.',
      code_incorrect: 'Ese no es el código. Intentos restantes: {{remainingAttemptCount}}.',
      code_expired: 'El código venció. Pide uno nuevo.',
      code_attempts_exceeded: 'Se acabaron los intentos. Pide un código nuevo.',
      sms_unavailable: 'No pudimos enviar el SMS. Inténtalo en un momento.',
      profile_already_set: 'Tu perfil ya estaba creado.',
      image_too_large: 'La foto pesa más de {{maxMegabytes}} MB. Elige otra.',
      image_invalid: 'No pudimos abrir esa foto. Elige otra.',
      gender_locked: 'Para cambiar tu género, contacta a soporte.',
      active_trip_exists: 'Tienes un viaje en curso. Termínalo primero.',
    },
  },
  en: {
    title: 'Account',
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You will need an SMS code to sign in again.',
    errors: {
      invalid_phone: 'Enter the 10 digits of a Mexican mobile number.',
      code_incorrect: 'That is not the code. Attempts left: {{remainingAttemptCount}}.',
      code_expired: 'The code expired. Request a new one.',
      code_attempts_exceeded: 'No attempts left. Request a new code.',
      sms_unavailable: 'We could not send the SMS. Try again in a moment.',
      profile_already_set: 'Your profile was already created.',
      image_too_large: 'The photo is over {{maxMegabytes}} MB. Choose another.',
      image_invalid: 'We could not open that photo. Choose another.',
      gender_locked: 'Contact support to change your gender.',
      active_trip_exists: 'You have an active trip. Finish it first.',
    },
  },
});
