const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES},[+ ]*${DEGREES}`;

/** Only services known to put latitude first: some others put it second. */
const KNOWN_SERVICE = /geo:|google\.|maps\.apple|openstreetmap\.|osm\.org|waze\.com/i;

/** The place itself comes before the centre of the view, which can be streets away. */
const PLACE_PATTERNS = [
  String.raw`[?&](?:destination|daddr|q|query|coordinate)=(?:loc:)?${PAIR}(?:$|[&( ])`,
  String.raw`.*!3d${DEGREES}!4d${DEGREES}`,
  String.raw`[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`[?&]ll=${PAIR}`,
  String.raw`/maps/@${PAIR}`,
  String.raw`#map=\d+/${DEGREES}/${DEGREES}`,
  String.raw`geo:(?!0,0\?)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function looksLikeLink(text: string): boolean {
  return /:\/\/|geo:|[a-z]\.[a-z]{2,}\//i.test(text);
}

/** The link's place as "latitude; longitude", or null. A short link is never followed. */
export function coordinatesInLink(link: string): string | null {
  if (!KNOWN_SERVICE.test(link)) return null;
  const plain = link.trim().replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = PLACE_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match ? `${match[1]}; ${match[2]}` : null;
}
