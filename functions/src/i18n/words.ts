import { memoize } from 'es-toolkit';
import { createInstance } from 'i18next';
import type { IsoDate } from '../../../domain/common/calendar';
import type { Language } from '../../../domain/common/fields';
import en from './locales/en.json';
import ko from './locales/ko.json';

const DAY_STYLE = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
} as const;

export const serverWords = memoize((language: Language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    interpolation: { escapeValue: false },
  });
  const days = new Intl.DateTimeFormat(language, DAY_STYLE);
  return {
    t: i18n.getFixedT(language),
    language,
    date: (date: IsoDate) => days.format(Date.parse(date)),
  };
});

export type ServerWords = ReturnType<typeof serverWords>;
