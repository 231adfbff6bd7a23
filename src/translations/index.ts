import dayjs from 'dayjs';
import 'dayjs/locale/es-mx';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { ApiErrorCode } from '../api/ApiError';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { contact } from './contact';
import { driver } from './driver';
import { earnings } from './earnings';
import { membership } from './membership';
import { passenger } from './passenger';
import { safety } from './safety';
import { sharing } from './sharing';
import { support } from './support';
import { trips } from './trips';

export type Language = 'es' | 'en';

const AREAS = {
  account,
  auth,
  common,
  contact,
  driver,
  earnings,
  membership,
  passenger,
  safety,
  sharing,
  support,
  trips,
};

type Messages = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['es'] } & {
  errors: Record<ApiErrorCode, string>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** The return type makes an API error code without a translation a compile error. */
function collectErrorMessages(language: Language): Messages['errors'] {
  return {
    ...common[language].errors,
    ...account[language].errors,
    ...trips[language].errors,
    ...passenger[language].errors,
    ...membership[language].errors,
    ...safety[language].errors,
    ...contact[language].errors,
    ...support[language].errors,
  };
}

function collectMessages(language: Language): object {
  const areaEntries = Object.entries(AREAS).map(([name, area]) => [name, area[language]]);
  return { ...Object.fromEntries(areaEntries), errors: collectErrorMessages(language) };
}

export function applyLanguage(language: Language): void {
  dayjs.locale(language === 'es' ? 'es-mx' : 'en');
  void i18next.changeLanguage(language);
}

void i18next.use(initReactI18next).init({
  resources: {
    es: { translation: collectMessages('es') },
    en: { translation: collectMessages('en') },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});
applyLanguage('es');
