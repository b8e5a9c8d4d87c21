import { type PositionReading, readCoordinates } from './coordinates';
import { type MapsLink, SERVICES } from './link-services';
import { readPlusCode } from './plus-code';

const LINK = /(?:\b[a-z]+:\/\/|\bgeo:|\b(?:[a-z\d-]+\.)+[a-z]{2,}[/?])\S*/i;
const LINK_PARTS = /^(?:[a-z]+:\/\/)?([^/?#]*)\/?([^?#]*)\??([^#]*)#?(.*)$/i;
const DECIMAL_PAIR = /^[+-]?\d+\.\d+ ?, *[+-]?\d+\.\d+$/;
const DEGREES_AND_MINUTES = /^[\d.°'" ,NSEW]+°[\d.°'" ,NSEW]+$/;
/** Decimals, degrees, a plus code, and the codes in Waze's and OpenStreetMap's short links. */
const SIGN_OF_COORDINATES = /\d[.,]\d.*\d[.,]\d|°|[2-9cfghjmpqrvwx]{4}\+|\/ul\/h|\/go\//i;

const WHAT_TO_DO = 'Open it, then copy the coordinates of the place';
const refusal = (cause: string): PositionReading => ({
  ok: false,
  reason: `${cause}. ${WHAT_TO_DO}`,
});

function decode(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escaped) => {
    try {
      return decodeURIComponent(escaped);
    } catch {
      return escaped;
    }
  });
}

/** The link in a pasted message, without the punctuation of the sentence around it. */
export function findLink(text: string): string | undefined {
  return LINK.exec(text.replace(/(\d,) +(?=[+-]?\d)/g, '$1'))?.[0].replace(
    /[.,;:!?)\]>"'”’»。]+$/,
    '',
  );
}

function takeApart(link: string): MapsLink & { host: string } {
  const [, host = '', path = '', query = '', fragment = ''] = LINK_PARTS.exec(link) ?? [];
  const params = new Map(
    query.split(/&(?:amp;)?/).map((entry) => {
      const [name = '', ...value] = entry.split('=');
      return [name.toLowerCase(), decode(value.join('='))];
    }),
  );
  return {
    host: host.toLowerCase(),
    segments: path.replace(/\/$/, '').split('/').map(decode),
    fragment,
    param: (...names) => names.map((name) => params.get(name)).find(Boolean),
  };
}

/** Null for a name or an address. All of the text must be a position: "22, 5th Main Rd" is none. */
function readPlace(place: string): PositionReading | null {
  const text = place
    .replace(/\+/g, ' ')
    .replace(/^(loc:|.*@)|\(.*$/g, '')
    .trim();
  const isPosition = DECIMAL_PAIR.test(text) || DEGREES_AND_MINUTES.test(text);
  return isPosition ? readCoordinates(text) : readPlusCode(place.replace(/,?\+(?=\w{4})/g, ' '));
}

/** A third number is an altitude. Four whole numbers were written with decimal commas. */
function placeInGeoLink(link: string): string | undefined {
  const numbers = (/^geo:([^;?]*)/i.exec(link)?.[1] ?? '').split(',');
  const [first, second, third, fourth] = numbers;
  const asked = takeApart(link).param('q');
  if (asked !== undefined) return asked;
  if (numbers.length === 4) return `${first}.${second},${third}.${fourth}`;
  return numbers.length <= 3 ? `${first},${second}` : undefined;
}

/** Reads the place that a link points at. A short link is never followed. */
export function readMapsLink(link: string): PositionReading {
  const parts = takeApart(link.replace(/^waze:\/\//i, 'waze.com/'));
  const findPlace = /^geo:/i.test(link)
    ? () => placeInGeoLink(link)
    : SERVICES.find(([host]) => host.test(parts.host))?.[1];
  const reading = readPlace(findPlace?.(parts) ?? '');
  if (reading) return reading;
  if (!SIGN_OF_COORDINATES.test(decode(link)) && !/^geo:(?!0,0\?)/i.test(link))
    return refusal('This link holds no coordinates');
  return refusal(
    findPlace
      ? 'This link does not say exactly where the place is'
      : 'Links from this service cannot be read',
  );
}
