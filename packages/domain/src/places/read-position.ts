import { withPlainDigits } from '../input/digits';
import { type PositionReading, readCoordinates } from './coordinates';
import { findLink, readMapsLink } from './maps-link';
import { readPlusCode } from './plus-code';

const LONGEST_LINK = 4000;

/** Reads a position as people paste it: coordinates, a plus code, or a maps link. */
export function readPosition(typed: string): PositionReading {
  if (typed.length > LONGEST_LINK) return { ok: false, reason: 'This is too long for a position' };
  const text = withPlainDigits(typed);
  const link = findLink(text);
  return link ? readMapsLink(link) : (readPlusCode(text) ?? readCoordinates(text));
}
