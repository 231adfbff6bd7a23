import { defineTranslations } from './defineTranslations';

export const sharing = defineTranslations({
  es: {},
  en: {},
});
