import { defineTranslations } from './defineTranslations';

export const safety = defineTranslations({
  es: {
    errors: {},
  },
  en: {
    errors: {},
  },
});
