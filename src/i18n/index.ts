import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './locales/en/account.json';
import auth from './locales/en/auth.json';
import billing from './locales/en/billing.json';
import common from './locales/en/common.json';
import destination from './locales/en/destination.json';
import guidance from './locales/en/guidance.json';
import map from './locales/en/map.json';
import offline from './locales/en/offline.json';
import search from './locales/en/search.json';
import share from './locales/en/share.json';
import units from './locales/en/units.json';
import vehicle from './locales/en/vehicle.json';

export const LOCALE = 'en-GB';

const translation = {
  account,
  auth,
  billing,
  common,
  destination,
  guidance,
  map,
  offline,
  search,
  share,
  units,
  vehicle,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: LOCALE,
  fallbackLng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** Translates outside React. Components use `useTranslation`. */
export const t = i18n.getFixedT(null, 'translation');
