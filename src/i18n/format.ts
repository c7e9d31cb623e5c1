import type { TFunction } from 'i18next';
import moment from 'moment-timezone/moment-timezone';
import 'moment/locale/ko';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calendarDateAt,
  clockTimeAt,
  type DateRange,
  type IsoDate,
} from '../../domain/common/calendar';
import type { Language } from '../../domain/common/fields';
import { Refusal } from '../../domain/common/refusal';
import { moneyText } from '../../domain/meals/money';
import { MEGABYTE } from '../../domain/media/attachments';
import type en from './locales/en.json';

type DateStyle = keyof typeof en.dates;

function wordsFor(t: TFunction, language: Language) {
  const date = (day: IsoDate, style: DateStyle = 'day') =>
    moment
      .utc(day)
      .locale(language)
      .format(t(`dates.${style}`));

  return {
    t,
    language,
    date,

    dateAndTime: (at: number, timezone: string) =>
      t('common.dateAndTime', {
        date: date(calendarDateAt(at, timezone)),
        time: clockTimeAt(at, timezone),
      }),

    dateRange: ({ from, to }: DateRange) =>
      from === to
        ? date(from)
        : `${date(from, 'short')} – ${date(to, 'short')}`,
    /** "08:50–10:20", or "08:50–" while it lasts. */
    timeSpan: (from: number, to: number | null, timezone: string) =>
      `${clockTimeAt(from, timezone)}–${to ? clockTimeAt(to, timezone) : ''}`,
    duration: (minutes: number) =>
      minutes < 60
        ? t('common.minutes', { minutes })
        : t('common.hoursAndMinutes', {
            hours: Math.floor(minutes / 60),
            minutes: String(minutes % 60).padStart(2, '0'),
          }),

    money: (amount: number, currency: string) =>
      moneyText(amount, currency, language),
    fileSize: (bytes: number) =>
      bytes < MEGABYTE
        ? `${Math.ceil(bytes / 1024)} KB`
        : `${(bytes / MEGABYTE).toFixed(1)} MB`,
    failure(error: unknown): string {
      if (!(error instanceof Refusal)) {
        return t('errors.unknown');
      }
      const { facts, reason } = error;
      return t(`errors.${reason}`, {
        replace: { ...facts, date: facts.date && date(String(facts.date)) },
      });
    },
  };
}

/** `t`, and how dates, durations and failures read in the current language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => wordsFor(t, language), [t, language]);
}
