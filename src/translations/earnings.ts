import { defineTranslations } from './defineTranslations';

export const earnings = defineTranslations({
  es: {},
  en: {},
});
