import { foldForSearch } from '@dispatch/domain';

/** An address in folded words, as far as free text can be taken apart. */
export interface Address {
  words: string[];
  /** With no comma after it, the town may be part of this. */
  street: string[];
  houseNumber: string;
  /** The names after the street: district, town, country. */
  area: string[];
  postcode: string;
}

const SHORT_FORMS = new Map(
  Object.entries({
    street: 'st',
    road: 'rd',
    avenue: 'ave',
    av: 'ave',
    lane: 'ln',
    drive: 'dr',
    boulevard: 'blvd',
    place: 'pl',
    square: 'sq',
    court: 'ct',
    улица: 'ул',
    вулиця: 'вул',
  }),
);
/** Words that many streets share, and so name none. */
const STREET_TYPES = new Set([...SHORT_FORMS.values(), 'str', 'rue', 'via', 'calle', 'rua', 'the']);
const UNIT =
  /(?:\b(?:flat|unit|suite|ste|apt|apartment|floor|shop|room)\b\.?|#) ?\d+\w?\b|\bno\b\.?(?= ?\d)/g;
const WORD = /\d+(?:st|nd|rd|th)\b|\d+(?:[a-z]\b)?|[\p{L}\p{M}]+/gu;
/** British and Canadian codes, then those of digits. At the very start, digits are a house number. */
const POSTCODE =
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b|\b[a-z]\d[a-z] ?\d[a-z]\d\b|(?<=[\s,〒])(?:\d{4,6}|\d{2}-\d{3}|\d{3}-\d{4}|\d{3} \d{2,3})\b|^\d{4,6}$/g;

const isNumber = (word: string): boolean => /^\d+[a-z]?$/.test(word);

function wordsIn(folded: string): string[] {
  const spaced = folded.replace(/str(?:asse)?\b/g, ' str');
  return (spaced.match(WORD) ?? []).map((word) => SHORT_FORMS.get(word) ?? word);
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
    area: parts.slice(at + 1).flatMap((part) => namesIn(part)),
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

/** Every town has a Mill Lane, so one in another town is another street. */
export function isSameStreet(a: Address, b: Address): boolean {
  const shared = Math.min(a.street.length, b.street.length);
  const isElsewhere =
    a.area.length > 0 && b.area.length > 0 && !a.area.some((word) => b.area.includes(word));
  return (
    (!isElsewhere || isSamePostcode(a, b)) &&
    a.street.slice(0, shared).every((word, index) => word === b.street[index]) &&
    a.street.slice(0, shared).some((word) => !STREET_TYPES.has(word))
  );
}

export function isSamePostcode(a: Address, b: Address): boolean {
  return a.postcode !== '' && a.postcode.replace(/\W/g, '') === b.postcode.replace(/\W/g, '');
}

/** The same house, where one address may say more than the other, such as the town. */
export function isSameHouse(a: Address, b: Address): boolean {
  const covers = (long: Address, short: Address): boolean =>
    short.words.every((word) => long.words.includes(word));
  return a.houseNumber === ''
    ? covers(a, b) && covers(b, a)
    : a.houseNumber === b.houseNumber && isSameStreet(a, b) && (covers(a, b) || covers(b, a));
}
