import { firstDayOf, isDay, localDateOf, type Day, type Month, type Numeric } from '@fire/core';
import { format as formatDate } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { translators, type Language } from '../i18n';
import { amountInWords } from './amountInWords';
import * as numbers from './numberFormat';

const CALENDARS = {
  en: {
    locale: enUS,
    day: 'd MMM yyyy',
    dayShort: 'd MMM',
    dayLong: 'EEE, d MMM yyyy',
    dayTick: 'd MMM',
    month: 'MMMM yyyy',
    monthShort: 'MMM yyyy',
    time: 'd MMM, HH:mm',
  },
  ko: {
    locale: ko,
    day: 'yyyy년 M월 d일',
    dayShort: 'M월 d일',
    dayLong: 'yyyy년 M월 d일 (EEE)',
    dayTick: 'M.d',
    month: 'yyyy년 M월',
    monthShort: 'yyyy년 M월',
    time: 'M월 d일 HH:mm',
  },
};

const A_SUNDAY = 4;

function formatFor(language: Language) {
  const { t } = translators[language];
  const { locale, ...patterns } = CALENDARS[language];
  const dayAs = (pattern: string) => (day: Day | null | undefined) =>
    day && isDay(day) ? formatDate(localDateOf(day), pattern, { locale }) : numbers.NO_VALUE;
  const monthAs = (pattern: string) => (month: Month | null | undefined) => dayAs(pattern)(month && firstDayOf(month));

  return {
    language,
    money: numbers.money,
    price: numbers.price,
    asEntered: numbers.asEntered,
    quantity: numbers.quantity,
    number: numbers.number,
    rate: numbers.rate,
    percent: numbers.percent,
    compact: (value: Parameters<typeof numbers.compact>[0], options?: numbers.CompactOptions) =>
      numbers.compact(value, language, options),
    brief: (amount: Numeric, currency: string) => numbers.brief(amount, currency, language),
    inWords: (amount: Numeric, currency: string) => amountInWords(amount, currency, language),
    day: dayAs(patterns.day),
    dayShort: dayAs(patterns.dayShort),
    dayLong: dayAs(patterns.dayLong),
    dayTick: dayAs(patterns.dayTick),
    month: monthAs(patterns.month),
    monthShort: monthAs(patterns.monthShort),
    monthName: monthAs('MMM'),
    /** 0 is Sunday. */
    weekday: (weekday: number) => formatDate(new Date(1970, 0, A_SUNDAY + weekday), 'EEE', { locale }),
    /** An instant, in the device's time zone. */
    time: (instant: Date | string | number | null | undefined) =>
      instant == null || isNaN(new Date(instant).getTime())
        ? numbers.NO_VALUE
        : formatDate(instant, patterns.time, { locale }),
    /** 70 gives "5 years 10 months". */
    duration: (totalMonths: number) => {
      const years = t('common.years', { count: Math.floor(totalMonths / 12) });
      const months = t('common.months', { count: totalMonths % 12 });
      if (totalMonths < 12) return months;
      return totalMonths % 12 === 0 ? years : `${years} ${months}`;
    },
  };
}

export type Format = ReturnType<typeof formatFor>;

export const formats: Record<Language, Format> = { en: formatFor('en'), ko: formatFor('ko') };
