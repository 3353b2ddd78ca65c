import { differenceInDays, differenceInMinutes, format, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { tCommon } from './common';
import { language, localeTag } from './messages';
import { convertToZonedDate } from './timeZones';

const isPortuguese = language === 'pt';
const dateLocale = isPortuguese ? ptBR : enUS;
const CURRENCY_PREFIX = isPortuguese ? 'R$\u00a0' : 'R$';
const MINUS_SIGN = '\u2212';
const MAX_DAYS_WITHOUT_YEAR = 300;
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Style -> [English pattern, Portuguese pattern]. */
const DATE_PATTERNS = {
  day: ['d MMM', "d 'de' MMM"],
  date: ['d MMM yyyy', "d 'de' MMM 'de' yyyy"],
  weekday: ['EEEE', 'EEEE'],
  weekdayDay: ['EEEE, d MMMM', "EEEE, d 'de' MMMM"],
  month: ['MMMM', 'MMMM'],
  shortMonth: ['MMM', 'MMM'],
  monthYear: ['MMMM yyyy', "MMMM 'de' yyyy"],
  shortMonthYear: ['MMM yyyy', 'MMM/yyyy'],
  time: ['HH:mm', 'HH:mm'],
  dayTime: ['d MMM, HH:mm', "d 'de' MMM, HH:mm"],
  dateTime: ['d MMM yyyy, HH:mm', 'dd/MM/yyyy, HH:mm'],
} as const;

export function formatNumber(value: number, maxDigits = 0, minDigits = 0): string {
  const key = `${minDigits}-${maxDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

function addCurrency(cents: number, digits: string): string {
  return `${cents < 0 ? MINUS_SIGN : ''}${CURRENCY_PREFIX}${digits}`;
}

export function formatMoney(cents: number): string {
  return addCurrency(cents, formatNumber(Math.abs(cents) / 100, 2, 2));
}

/** Whole reais, and millions abbreviated, for figures that share a row. */
export function formatRoundMoney(cents: number): string {
  const reais = Math.abs(cents) / 100;
  if (reais < 1_000_000) return addCurrency(cents, formatNumber(reais));
  const suffix = isPortuguese ? '\u00a0mi' : 'M';
  return addCurrency(cents, `${formatNumber(reais / 1_000_000, 2)}${suffix}`);
}

export function formatMoneyChange(cents: number, formatAmount = formatMoney): string {
  return `${cents > 0 ? '+' : ''}${formatAmount(cents)}`;
}

export function formatPercent(ratio: number, digits = 0): string {
  return `${formatNumber(ratio * 100, digits, digits)}%`;
}

/**
 * Formats an API month, date or timestamp. Pass the condo's `timeZone` for a timestamp that is
 * about the building, such as a booking; never pass it for a month or a date.
 */
export function formatDate(
  value: string | Date,
  style: keyof typeof DATE_PATTERNS = 'date',
  timeZone?: string,
): string {
  const date = typeof value === 'string' ? parseISO(value) : value;
  const pattern = DATE_PATTERNS[style][isPortuguese ? 1 : 0];
  const text = format(timeZone ? convertToZonedDate(date, timeZone) : date, pattern, {
    locale: dateLocale,
  });
  // date-fns abbreviates sábado without its accent, so a weekday is cut from the full name.
  return style === 'weekday' ? text.slice(0, 3) : text;
}

/** A day, with its year only if it is far enough from today to be ambiguous. */
export function formatDay(value: string): string {
  const dayCount = Math.abs(differenceInDays(new Date(), parseISO(value)));
  return formatDate(value, dayCount < MAX_DAYS_WITHOUT_YEAR ? 'day' : 'date');
}

export function formatAge(timestamp: string): string {
  const minutes = differenceInMinutes(new Date(), parseISO(timestamp));
  if (minutes < 1) return tCommon('justNow');
  if (minutes < 60) return `${minutes}\u00a0min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)}\u00a0h`;
  if (minutes < 7 * 24 * 60) return `${Math.floor(minutes / (24 * 60))}\u00a0d`;
  return formatDay(timestamp);
}

export function formatApiDate(date: Date, timeZone?: string): string {
  return format(timeZone ? convertToZonedDate(date, timeZone) : date, 'yyyy-MM-dd');
}

export function formatApiMonth(date: Date): string {
  return format(date, 'yyyy-MM');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` of a subtitle. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lower case without accents, for searching a list on the device. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
