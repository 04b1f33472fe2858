import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { ro } from 'date-fns/locale/ro';
import { createQuantityFormatter } from '../units/createQuantityFormatter';
import type { UnitSystem } from '../units/types';
import { i18n } from './i18n';
import type { Language } from './language';
import type { Localizer } from './types';

const MAY_INDEX = 4;

type DateFormat = { locale: Locale; getDayAndMonthPattern(date: Date): string; yearPattern: string };

const DATE_FORMATS: Record<Language, DateFormat> = {
  en: { locale: enGB, getDayAndMonthPattern: () => 'd MMM', yearPattern: ' yyyy' },
  de: { locale: de, getDayAndMonthPattern: () => 'd. MMM', yearPattern: ' yyyy' },
  // date-fns omits the full stop of a Romanian abbreviation. "mai" is not abbreviated.
  ro: {
    locale: ro,
    getDayAndMonthPattern: date => (date.getMonth() === MAY_INDEX ? 'd MMM' : 'd MMM.'),
    yearPattern: ' yyyy',
  },
};

const US_DATE_FORMAT: DateFormat = {
  locale: enUS,
  getDayAndMonthPattern: () => 'MMM d',
  yearPattern: ', yyyy',
};

const MONTH_INDICES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;

export function createLocalizer(language: Language, unitSystem: UnitSystem): Localizer {
  const t = i18n.getFixedT(language);
  const isUsEnglish = language === 'en' && unitSystem === 'us';
  const { locale, getDayAndMonthPattern, yearPattern } = isUsEnglish
    ? US_DATE_FORMAT
    : DATE_FORMATS[language];

  function formatDate(isoDate: string): string {
    const date = new Date(isoDate);
    return format(date, getDayAndMonthPattern(date) + yearPattern, { locale });
  }

  function formatRelativeDate(isoDate: string, now: Date): string {
    const date = new Date(isoDate);
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'units.today' : 'units.yesterday');
    }
    const isThisYear = date.getFullYear() === now.getFullYear();
    return isThisYear ? format(date, getDayAndMonthPattern(date), { locale }) : formatDate(isoDate);
  }

  function formatList(items: string[]): string {
    if (items.length < 2) {
      return items.join('');
    }
    return t('units.list', { head: items.slice(0, -1).join(', '), last: items[items.length - 1] });
  }

  return {
    ...createQuantityFormatter({ language, unitSystem, t }),
    language,
    unitSystem,
    t,
    formatMonth: (month, width = 'wide') => locale.localize.month(MONTH_INDICES[month - 1], { width }),
    formatDate,
    formatRelativeDate,
    formatList,
  };
}
