import { OpenLocationCode } from 'open-location-code';
import type { PositionReading } from './coordinates';

// The package's methods are on its instances, although its published types call them static.
const plusCodes = new OpenLocationCode() as typeof OpenLocationCode;

const PLUS_CODE =
  /(?:^|[\s/])([2-9CFGHJMPQRVWX]{2}[02-9CFGHJMPQRVWX]{2,6}\+[2-9CFGHJMPQRVWX]*)(?!\w)/i;
/** Ten digits mark about 14 metres; eight, a whole block. */
const DIGITS_OF_A_PLACE = 10;

/** Null when the text holds no plus code. */
export function readPlusCode(text: string): PositionReading | null {
  const code = PLUS_CODE.exec(text)?.[1];
  if (!code || !plusCodes.isValid(code)) return null;
  const area = plusCodes.isFull(code) ? plusCodes.decode(code) : null;
  if (area && area.codeLength >= DIGITS_OF_A_PLACE)
    return { ok: true, position: { lat: area.latitudeCenter, lon: area.longitudeCenter } };
  return {
    ok: false,
    reason: 'This plus code is shortened. Paste the full one, such as 8FWH4HPG+R2',
  };
}
