import 'intl-pluralrules';
import { createInstance, type ParseKeys } from 'i18next';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ko';
export type TextKey = ParseKeys;

function translatorFor(lng: Language) {
  const translator = createInstance({
    lng,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    // React shows text as text, so escaping would only garble names such as "S&P 500".
    interpolation: { escapeValue: false },
    initAsync: false,
    showSupportNotice: false,
  });
  void translator.init();
  return translator;
}

export const translators = { en: translatorFor('en'), ko: translatorFor('ko') };
