import i18next from 'i18next';

import { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Values are rendered as native text, and a title that contains "{{" must stay literal.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** The language is constant while the app runs, so components need no subscription to it. */
export const { t } = i18next;
