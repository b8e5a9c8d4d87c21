import { DAY, MINUTE, type Time, toInstant } from './time';

// A day is YYYY-MM-DD and a time of day is HH:MM. With no zone given, it is this device's.

export interface WallClock {
  day: string;
  time: string;
}

const formats = new Map<string | undefined, Intl.DateTimeFormat>();

function formatIn(timeZone: string | undefined): Intl.DateTimeFormat {
  const key = timeZone?.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formats.set(key, format);
  return format;
}

export function wallClockAt(ms: Time, timeZone?: string): WallClock {
  const [month, day, year, hour, minute] = formatIn(timeZone).format(ms).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function dayIn(ms: Time, timeZone?: string): string {
  return wallClockAt(ms, timeZone).day;
}

export function addDays(day: string, days: number): string {
  return toInstant(Date.parse(day) + days * DAY).slice(0, 10);
}

const asUtc = ({ day, time }: WallClock): Time => Date.parse(`${day}T${time}Z`);

/** Where the clocks go back it is the first such time, and where they skip it, the one after. */
export function instantAt(day: string, time: string, timeZone?: string): Time {
  const wanted = asUtc({ day, time });
  const byOffsetAt = (ms: Time): Time => wanted - (asUtc(wallClockAt(ms, timeZone)) - ms);
  const [before, after] = [byOffsetAt(wanted - DAY), byOffsetAt(wanted + DAY)];
  const fits = (ms: Time): boolean => asUtc(wallClockAt(ms, timeZone)) === wanted;
  return fits(before) || !fits(after) ? before : after;
}

/** A range may be given as 0000-01-01 to 9999-12-31, whose ends no clock can be read at. */
function onClock(day: string): string {
  const [first, last] = ['1970-01-01', '9000-01-01'];
  return day < first ? first : day > last ? last : day;
}

/** From the first day's start up to, and not including, the end of the last. */
export function dayRange(from: string, to: string, timeZone?: string): { start: Time; end: Time } {
  return {
    start: instantAt(onClock(from), '00:00', timeZone),
    end: instantAt(addDays(onClock(to), 1), '00:00', timeZone),
  };
}

export function minutesOfDay(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`) / MINUTE;
}

/** The time of day so many minutes after midnight. */
export function timeAfter(minutes: number): string {
  return toInstant(minutes * MINUTE).slice(11, 16);
}
