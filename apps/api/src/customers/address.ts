import { foldForSearch, SHORT_STREET_TYPES } from '@dispatch/domain';

/** An address in folded words, as far as free text can be taken apart. */
export interface Address {
  words: string[];
  /** With no comma after it, the town may be part of this. */
  street: string[];
  houseNumber: string;
  /** The names after the street, from the district or town up to the country. */
  areas: string[][];
  postcode: string;
}

/** Words that many streets share, and so name none. */
const STREET_TYPES = new Set([...SHORT_STREET_TYPES.values(), 'rue', 'via', 'calle', 'rua', 'the']);
const UNIT =
  /(?:\b(?:flat|unit|suite|ste|apt|apartment|floor|shop|room)\b\.?|#) ?\d+\w?\b|\bno\b\.?(?= ?\d)/g;
const WORD = /\d+(?:st|nd|rd|th)\b|\d+(?:[a-z]\b)?|[\p{L}\p{M}]+/gu;
/** British and Canadian codes, then those of digits. At the very start, digits are a house number. */
const POSTCODE =
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b|\b[a-z]\d[a-z] ?\d[a-z]\d\b|(?<=[\s,〒])(?:\d{4,6}|\d{2}-\d{3}|\d{3}-\d{4}|\d{3} \d{2,3})\b|^\d{4,6}$/g;

const isNumber = (word: string): boolean => /^\d+[a-z]?$/.test(word);

function wordsIn(folded: string): string[] {
  const spaced = folded.replace(/str(?:asse)?\b/g, ' str');
  return (spaced.match(WORD) ?? []).map((word) => SHORT_STREET_TYPES.get(word) ?? word);
}

export function readAddress(text: string): Address {
  const folded = foldForSearch(text.replace(/\n/g, ','));
  const rest = folded.replace(UNIT, '').replace(/^[\s,]+/, '');
  const postcode = [...rest.matchAll(POSTCODE)].at(-1);
  const parts = (
    postcode
      ? `${rest.slice(0, postcode.index)},${rest.slice(postcode.index + postcode[0].length)}`
      : rest
  )
    .split(/[,;،、]/)
    .map(wordsIn);

  // The street is the name beside the house number. A building's name may come before both.
  const namesIn = (part: string[] = []): string[] => part.filter((word) => !isNumber(word));
  const numbered = Math.max(
    0,
    parts.findIndex((part) => part.some(isNumber)),
  );
  const at = [numbered, numbered - 1, numbered + 1].find((i) => namesIn(parts[i]).length > 0) ?? 0;
  return {
    words: wordsIn(folded),
    street: namesIn(parts[at]),
    areas: parts
      .slice(at + 1)
      .map((part) => namesIn(part))
      .filter((names) => names.length > 0),
    houseNumber: parts[numbered]?.filter(isNumber).join('-') ?? '',
    postcode: postcode?.[0] ?? '',
  };
}

/** Equal for one address however it is spaced, abbreviated or punctuated. */
export function addressKey(text: string): string {
  return wordsIn(foldForSearch(text)).join(' ') || text;
}

/** The word to look for in stored addresses, or nothing when the street has no name. */
export function streetNameOf({ street }: Address): string | undefined {
  const names = street.slice(0, 2).filter((word) => !STREET_TYPES.has(word));
  return names.sort((a, b) => b.length - a.length)[0];
}

function startsAlike(a: string[], b: string[]): boolean {
  return a.slice(0, b.length).every((word, index) => word === b[index]);
}

const stateOf = ({ areas }: Address): string | undefined =>
  areas
    .flat()
    .slice(1)
    .find((word) => /^[a-z]{2}$/.test(word));
const regionOf = ({ postcode }: Address): string => postcode.slice(0, 2);
const differ = (a?: string, b?: string): boolean => Boolean(a && b && a !== b);

/** The narrowest name of one is among the other's names. A shared state or country is not enough. */
export function isSameTown(a: Address, b: Address): boolean {
  const isWithin = ({ areas: [narrowest] }: Address, other: Address): boolean =>
    narrowest !== undefined && other.areas.some((names) => startsAlike(names, narrowest));
  if (differ(regionOf(a), regionOf(b)) || differ(stateOf(a), stateOf(b))) return false;
  return isWithin(a, b) || isWithin(b, a);
}

/** Every town has a Mill Lane, so one in another town is another street. */
export function isSameStreet(a: Address, b: Address): boolean {
  const [short, long] = a.street.length <= b.street.length ? [a, b] : [b, a];
  if (!startsAlike(a.street, b.street) || short.street.every((word) => STREET_TYPES.has(word)))
    return false;
  // What follows the name is the town with no comma before it, or else it is "Park Road North".
  const rest = long.street.slice(short.street.length);
  if (rest.length > 0)
    return long.areas.length === 0 && isSameTown({ ...long, areas: [rest] }, short);
  if (isSamePostcode(a, b) || isSameTown(a, b)) return true;
  return (a.areas.length === 0 || b.areas.length === 0) && !differ(regionOf(a), regionOf(b));
}

export function isSamePostcode(a: Address, b: Address): boolean {
  return a.postcode !== '' && a.postcode.replace(/\W/g, '') === b.postcode.replace(/\W/g, '');
}

/** Whether an edited address is surely the same house. A town that is newly named may be a move. */
export function isStillSameHouse(before: string, after: string): boolean {
  const [a, b] = [readAddress(before), readAddress(after)];
  const isSameArea = b.areas.length === 0 || isSameTown(a, b);
  return addressKey(before) === addressKey(after) || (isSameHouse(a, b) && isSameArea);
}

/** The same house, where one address may say more than the other, such as the town. */
export function isSameHouse(a: Address, b: Address): boolean {
  const covers = (long: Address, short: Address): boolean =>
    short.words.every((word) => long.words.includes(word));
  return a.houseNumber === ''
    ? covers(a, b) && covers(b, a)
    : a.houseNumber === b.houseNumber && isSameStreet(a, b) && (covers(a, b) || covers(b, a));
}
