import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';
import round from 'lodash/round';

import type { Language } from '../api/generated';
import { type DecimalSeparator, formatAsFraction, getDisplayDecimals, parseNumber } from '../domain/numbers';
import { getNutrient, type NutrientCode } from '../domain/nutrients';

const INPUT_DECIMALS = 4;

type DateStyle =
  'weekdayInitial' | 'weekdayShort' | 'weekday' | 'day' | 'month' | 'short' | 'medium' | 'long' | 'time';
type LanguageFormats = {
  locale: Locale;
  decimalSeparator: DecimalSeparator;
  datePatterns: Record<DateStyle, string>;
};

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE',
  weekdayShort: 'EEE',
  weekday: 'EEEE',
  day: 'd',
  month: 'MMM',
  short: 'd MMM',
  medium: 'd MMM yyyy',
  time: 'HH:mm',
};

const FORMATS: Record<Language, LanguageFormats> = {
  en: { locale: enGB, decimalSeparator: '.', datePatterns: { ...DATE_PATTERNS, long: 'EEEE d MMMM' } },
  es: { locale: es, decimalSeparator: ',', datePatterns: { ...DATE_PATTERNS, long: "EEEE, d 'de' MMMM" } },
};

/** Writes and reads numbers, dates and names in one language. */
export type Formatter = {
  language: Language;
  formatNumber: (value: number, maxDecimals?: number) => string;
  /** Formats a count of cups or servings: "1½". */
  formatFraction: (value: number) => string;
  /** Formats an amount with the nutrient's unit: "0.95 µg". */
  formatNutrient: (code: NutrientCode, amount: number) => string;
  /** Formats the text of a number field, which `parseInput` reads back unchanged. */
  formatInput: (value: number | null | undefined) => string;
  parseInput: (text: string) => number;
  /** Formats a Date, a calendar date or an ISO timestamp in the phone's time zone. */
  formatDate: (date: Date | string, style: DateStyle) => string;
  formatTimeAgo: (timestamp: string) => string;
  /** Returns the name of a food, log entry or nutrient. */
  getName: (item: { name: string; nameEs?: string | null }) => string;
};

function createFormatter(language: Language): Formatter {
  const { locale, decimalSeparator, datePatterns } = FORMATS[language];
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale.code, { maximumFractionDigits }),
  );

  function formatNumber(value: number, maxDecimals = getDisplayDecimals(value)): string {
    return getNumberFormat(maxDecimals).format(value);
  }

  function formatDate(date: Date | string, style: DateStyle): string {
    const text = format(typeof date === 'string' ? parseISO(date) : date, datePatterns[style], { locale });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  return {
    language,
    formatNumber,
    formatDate,
    formatFraction: (value) => formatAsFraction(value) ?? formatNumber(value, 2),
    formatNutrient: (code, amount) =>
      `${formatNumber(amount, code === 'kcal' ? 0 : undefined)} ${getNutrient(code).unit}`,
    formatInput: (value) =>
      typeof value === 'number' ? String(round(value, INPUT_DECIMALS)).replace('.', decimalSeparator) : '',
    parseInput: (text) => parseNumber(text, decimalSeparator),
    formatTimeAgo: (timestamp) =>
      formatDistanceToNowStrict(Math.min(Date.parse(timestamp), Date.now()), { locale, addSuffix: true }),
    getName: (item) => (language === 'es' && item.nameEs) || item.name,
  };
}

export const formatters: Record<Language, Formatter> = {
  en: createFormatter('en'),
  es: createFormatter('es'),
};
