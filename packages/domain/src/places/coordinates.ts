import type { Position } from '../geometry';
import { withPlainDigits } from '../input/digits';
import { latitude, longitude } from '../input/fields';

export type PositionReading = { ok: true; position: Position } | { ok: false; reason: string };

const UNREADABLE = 'Enter latitude, then longitude, such as 48.137, 11.575';
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+-])?(${NUMBER}) ?°?(?: ?(?<=[° ])(${NUMBER}) ?'?(?: ?(?<=[' ])(${NUMBER}) ?"?)?)? ?([NSEW])?$`,
);
/** Ways to cut the text in two, from the surest sign of a boundary to the weakest. */
const BOUNDARIES = [/[;/]/, /,/, /(?<=^[^NSEW]+[NSEW])/, /(?<=^[NSEW][^NSEW]+)(?=[NSEW])/, / /];

interface Angle {
  degrees: number;
  hemisphere?: string;
}

function tidy(typed: string): string {
  return withPlainDigits(typed.replace(/[º˚]/g, '°').replace(/´/g, "'").normalize('NFKC'))
    .toUpperCase()
    .replace(/^\s*LAT[A-Z]*[.:=]?(.*?)[,;]?\s*(?:LON[A-Z]*|LNG)[.:=]?/s, '$1;')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[”“]/g, '"')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/٫/g, '.')
    .replace(/[،、]/g, ',')
    .replace(/[()[\]\s]+/g, ' ')
    .trim()
    .replace(/\.$/, '');
}

/** With no point in the text, a comma between digits is a decimal comma. */
function withDecimalPoints(text: string): string {
  return text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
}

function readAngle(text: string): Angle | null {
  const [, before, sign, whole, minutes, seconds, after] = ANGLE.exec(text.trim()) ?? [];
  const hemisphere = before ?? after;
  if (!whole || (before && after) || (sign && hemisphere)) return null;
  if ((minutes && whole.includes('.')) || (seconds && minutes?.includes('.'))) return null;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;

  const size = Number(whole) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: isNegative ? -size : size, hemisphere };
}

function readAngles(text: string): [Angle, Angle] | null {
  for (const boundary of BOUNDARIES) {
    const halves = text.split(boundary);
    const [first, second] = halves.map(readAngle);
    if (halves.length === 2 && first && second) return [first, second];
  }
  return null;
}

const isNorthSouth = ({ hemisphere }: Angle): boolean => hemisphere === 'N' || hemisphere === 'S';
const isEastWest = ({ hemisphere }: Angle): boolean => hemisphere === 'E' || hemisphere === 'W';

/** Reads latitude and longitude as decimals, or as degrees and minutes. */
export function readCoordinates(text: string): PositionReading {
  const angles = readAngles(withDecimalPoints(tidy(text)));
  if (!angles) return { ok: false, reason: UNREADABLE };

  const [first, second] = angles;
  const [lat, lon] = isEastWest(first) || isNorthSouth(second) ? [second, first] : [first, second];
  if (isEastWest(lat) || isNorthSouth(lon)) {
    return { ok: false, reason: 'One value needs N or S, and the other E or W' };
  }
  const outOfRange =
    latitude.safeParse(lat.degrees).error ?? longitude.safeParse(lon.degrees).error;
  if (outOfRange) return { ok: false, reason: outOfRange.issues[0]?.message ?? UNREADABLE };
  return { ok: true, position: { lat: lat.degrees, lon: lon.degrees } };
}
