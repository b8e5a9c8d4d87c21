/** A link, taken apart and decoded. */
export interface MapsLink {
  segments: string[];
  fragment: string;
  /** The first of these parameters that the link has. */
  param(...names: string[]): string | undefined;
}

/**
 * Finds the text that a link gives for its place: coordinates, a plus code, or only a name. A route's
 * place is its destination. The middle of the view counts only when the link names no place at all,
 * since it can be streets away.
 */
type PlaceFinder = (link: MapsLink) => string | undefined;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const GOOGLE_PLACE = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, 'g');
const GOOGLE_STOP = new RegExp(`!2m2!1d${DEGREES}!2d${DEGREES}|!1m0|!1m1!4e1|!1m2!1m1!1s`, 'g');

/** Two numbers that the link itself labels as coordinates, so they need no decimals. */
function pair(lat: string | undefined, lon: string | undefined): string | undefined {
  const asDecimal = (text: string): string => (text.includes('.') ? text : `${text}.0`);
  return lat && lon && `${asDecimal(lat)},${asDecimal(lon)}`;
}

function googleDestination(stops: string[], data: string): string | undefined {
  // The data has one entry for each stop, with longitude first where it gives a position.
  const entries = [...data.matchAll(GOOGLE_STOP)];
  const [, lon, lat] = entries.length === stops.length ? (entries.at(-1) ?? []) : [];
  return pair(lat, lon) ?? stops.at(-1);
}

const google: PlaceFinder = ({ segments, param }) => {
  const asked = param('destination', 'daddr', 'query', 'q');
  if (asked !== undefined) return asked.split(/[+ ]to:/).at(-1);

  const [kind = '', ...rest] = segments.slice(segments[0] === 'maps' ? 1 : 0);
  const data = rest.find((segment) => segment.startsWith('data=')) ?? param('data') ?? '';
  const end = rest.findIndex((segment) => /^(@|data=|am=)/.test(segment));
  const names = end < 0 ? rest : rest.slice(0, end);
  if (kind === 'dir') return googleDestination(names, data);

  const [, lat, lon] = [...data.matchAll(GOOGLE_PLACE)].at(-1) ?? [];
  if (lat) return pair(lat, lon);
  if (kind.startsWith('@')) return kind.slice(1).split(',', 2).join(',');
  return names[0] ?? (param('saddr', 'origin', 'cid') === undefined ? param('ll') : '');
};

const apple: PlaceFinder = ({ param }) =>
  param('destination', 'daddr') ??
  (param('saddr', 'source') === undefined ? param('coordinate', 'll', 'q', 'address') : '');

const openStreetMap: PlaceFinder = ({ segments, fragment, param }) => {
  if (segments[0] === 'directions') return param('route')?.split(';')[1] ?? param('to');
  const [, lat, lon] = segments[0] ? [] : (/^map=[\d.]+\/([^/]+)\/([^/&]+)/.exec(fragment) ?? []);
  return pair(param('mlat'), param('mlon')) ?? param('query') ?? pair(lat, lon);
};

const GEOHASH_DIGITS = '0123456789bcdefghjkmnpqrstuvwxyz';

/** A geohash's bits halve the longitude and the latitude in turn. */
function fromGeohash(hash: string): string {
  const bits = [...hash]
    .map((digit) => GEOHASH_DIGITS.indexOf(digit).toString(2).padStart(5, '0'))
    .join('');
  const [lon, lat] = [360, 180].map((span, turn) => {
    const own = [...bits].filter((_, index) => index % 2 === turn).join('');
    return (((parseInt(own, 2) + 0.5) / 2 ** own.length - 0.5) * span).toFixed(6);
  });
  return `${lat},${lon}`;
}

const waze: PlaceFinder = ({ segments, param }) => {
  const hash = /^ul\/h([0-9b-hjkmnp-z]{8,12})$/.exec(segments.join('/'))?.[1];
  return hash ? fromGeohash(hash) : param('to', 'q', 'll', 'latlng')?.replace(/^ll\./, '');
};

const bing: PlaceFinder = ({ param }) => {
  const route = param('rtp')?.split('~');
  const point = route ? (route.slice(1).at(-1) ?? '') : param('sp', 'ppois');
  if (point === undefined) return param('where1', 'q', 'ss') ?? param('cp')?.replace('~', ',');
  const [lat, lon] = point.replace(/^(pos|point)\./, '').split('_');
  return pair(lat, lon);
};

/** Only services whose order of latitude and longitude is known, by their host name. */
export const SERVICES: [host: RegExp, findPlace: PlaceFinder][] = [
  [/(^|\.)google\.[a-z.]+$/, google],
  [/^maps\.apple(\.com)?$/, apple],
  [/(^|\.)(openstreetmap\.[a-z]+|osm\.org)$/, openStreetMap],
  [/(^|\.)waze\.com$/, waze],
  [/(^|\.)bing\.com$/, bing],
  [/^plus\.codes$/, ({ segments }) => segments[0]],
];
