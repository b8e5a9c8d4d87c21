import { addDays, dayIn, type WallClock, wallClockAt } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { uses24HourClock } from '@/platform/clock-format';
import { shopZone } from './shop';

/** The day and the time of day at the shop, wherever the reader is. */
export function shopClock(ms: number): WallClock {
  return wallClockAt(ms, shopZone());
}

/** The shop's calendar day, as `scheduledFor` holds it. */
export function dayOf(nowMs: number, daysLater = 0): string {
  return addDays(dayIn(nowMs, shopZone()), daysLater);
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatUtc(instant: string, locale: string, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([locale, options]);
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(Date.parse(instant));
}

const FULL_DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** A calendar day in the reader's language. In English the day comes before the month. */
export function formatDate(day: string, parts: Intl.DateTimeFormatOptions = FULL_DATE): string {
  return formatUtc(day, i18n.locale === 'en' ? 'en-GB' : i18n.locale, parts);
}

export function formatDay(day: string, nowMs: number): string {
  const today = dayOf(nowMs);
  if (day === today) return t`Today`;
  if (day === addDays(today, 1)) return t`Tomorrow`;
  if (day === addDays(today, -1)) return t`Yesterday`;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDate(
    day,
    isThisYear ? { weekday: 'short', day: 'numeric', month: 'short' } : FULL_DATE,
  );
}

/** A wall-clock `HH:MM` in the device's 12- or 24-hour habit, kept on one line. */
export function formatTime(time: string): string {
  const habit: Intl.DateTimeFormatOptions = uses24HourClock()
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const text = formatUtc(`2001-01-15T${time}Z`, i18n.locale, { ...habit, minute: '2-digit' });
  return text.replace(/\s/g, '\u00a0');
}
