import { defineTranslations } from './defineTranslations';

export const contact = defineTranslations({
  es: {
    errors: {},
  },
  en: {
    errors: {},
  },
});
