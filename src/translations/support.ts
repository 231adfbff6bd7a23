import { defineTranslations } from './defineTranslations';

export const support = defineTranslations({
  es: {
    errors: {},
  },
  en: {
    errors: {},
  },
});
