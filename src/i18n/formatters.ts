// Dates, durations, coordinates and scores as the user reads them.
import type { TFunction } from 'i18next';

import type { Coordinates } from '@/domain/match';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Timestamps are ISO 8601 strings, and are shown in the phone's time zone. */
export interface Formatters {
  localeTag: string;
  /** "21:40" */
  formatTime(timestamp: string): string;
  /** "Today", "Yesterday", "Sat 9 Jan", or "26 Dec 2026" in another year. */
  formatRelativeDay(timestamp: string): string;
  /** "Sat 9 January", or "26 December 2026" in another year. */
  formatLongDay(timestamp: string): string;
  /** "9 January 2027" */
  formatFullDate(timestamp: string): string;
  /** "January", or "December 2026" in another year. */
  formatMonth(timestamp: string): string;
  /** "52 min", "1 h 08 min" */
  formatDuration(durationMs: number): string;
  /** "42.8125° N, 1.6458° W", or "No location". */
  formatLocation(location: Coordinates | null): string;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Constructing a format is slow on Hermes, so each is built once. */
function formatDate(
  timestamp: string,
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = localeTag + JSON.stringify(options);
  const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(localeTag, options);
  dateFormats.set(cacheKey, format);
  return format.format(new Date(timestamp));
}

function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "38:12", "1:08:05" */
export function formatTimer(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = padTwoDigits(Math.floor(durationMs / 1000) % 60);
  if (totalMinutes < 60) return `${totalMinutes}:${seconds}`;
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}:${seconds}`;
}

/** "+5", "−1", "0" */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** "40–31" */
export function formatScore(scoreA: number, scoreB: number): string {
  return `${scoreA}–${scoreB}`;
}

export function createFormatters(localeTag: string, t: TFunction, getDate: () => Date): Formatters {
  const isThisYear = (timestamp: string): boolean =>
    new Date(timestamp).getFullYear() === getDate().getFullYear();

  function formatDay(timestamp: string, month: 'short' | 'long'): string {
    const options: Intl.DateTimeFormatOptions = isThisYear(timestamp)
      ? { weekday: 'short', day: 'numeric', month }
      : { day: 'numeric', month, year: 'numeric' };
    return capitalizeText(formatDate(timestamp, localeTag, options));
  }

  return {
    localeTag,
    formatTime: (timestamp) => formatDate(timestamp, localeTag, { timeStyle: 'short' }),
    formatLongDay: (timestamp) => formatDay(timestamp, 'long'),
    formatFullDate: (timestamp) => formatDate(timestamp, localeTag, { dateStyle: 'long' }),
    formatRelativeDay(timestamp) {
      const daysAgo = getDayNumber(getDate()) - getDayNumber(new Date(timestamp));
      if (daysAgo === 0) return t('common.today');
      return daysAgo === 1 ? t('common.yesterday') : formatDay(timestamp, 'short');
    },
    formatMonth(timestamp) {
      const options: Intl.DateTimeFormatOptions = isThisYear(timestamp)
        ? { month: 'long' }
        : { month: 'long', year: 'numeric' };
      return capitalizeText(formatDate(timestamp, localeTag, options));
    },
    formatDuration(durationMs) {
      const minutes = Math.floor(durationMs / MINUTE_MS);
      if (minutes < 1) return '<1 min';
      if (minutes < 60) return `${minutes} min`;
      return `${Math.floor(minutes / 60)} h ${padTwoDigits(minutes % 60)} min`;
    },
    formatLocation(location) {
      if (!location) return t('common.noLocation');
      const { lat, lon } = location;
      const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
      return `${latitude}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? t('common.west') : 'E'}`;
    },
  };
}
