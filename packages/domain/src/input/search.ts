import { withPlainDigits } from './digits';
import { SHORT_STREET_TYPES } from './street-types';

/** Letters that people type in place of one another, and that Unicode does not decompose. */
const PLAIN: Record<string, string> = {
  ς: 'σ',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  '\u0671': '\u0627', // alef wasla
  '\u0629': '\u0647', // teh marbuta
  '\u0649': '\u064a', // alef maksura
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
};
const VARIANT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const APOSTROPHE = /['‘’ʼ`´＇]/g;
/** Accents, Hebrew points, Arabic vowel signs and hamza, and the Arabic stretching stroke. */
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]|\u0640/g;
/** Thai, Korean, Chinese and Japanese, where people put spaces in or leave them out. */
const UNSPACED = '[\\u0e01-\\u0e5b\\u1100-\\u11ff\\u2e80-\\u9fff]';
const OPTIONAL_SPACE = new RegExp(`(?<=${UNSPACED}) | (?=${UNSPACED})`, 'g');

const PHONE_LIKE = /(?<!\S)\(?\+?\d[\d ()./\u2010-\u2015-]*\d(?!\S)/g;
/** No calling code is the start of another, so its first digits give its length. */
const CALLING_CODE = /^(?:1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})0?/;

/** Upper-casing first makes "ß" meet "ss", "ς" meet "σ" and "ı" meet "i". */
function foldLetters(text: string): string {
  return withPlainDigits(text.replace(APOSTROPHE, '').normalize('NFKD'))
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(VARIANT, (letter) => PLAIN[letter] ?? letter)
    .replace(OPTIONAL_MARK, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form in which text is searched: no case in any script, no accents, no apostrophes. */
export function foldForSearch(text: string): string {
  return foldLetters(text).replace(OPTIONAL_SPACE, '');
}

/** A number without its calling code, or null for one that was written without. */
function withoutCallingCode(phone: string): string | null {
  if (!/^\(?(\+|00)/.test(phone)) return null;
  return phone.replace(/\D/g, '').replace(/^00/, '').replace(CALLING_CODE, '') || null;
}

/** The form in which a phone number is searched: its digits, and also its national form. */
export function foldPhoneForSearch(phone: string): string {
  const national = withoutCallingCode(phone);
  return phone.replace(/\D/g, '') + (national ? ` 0${national}` : '');
}

function typedDigits(phone: string): string {
  // Eleven digits that start with 1 or 8 carry the North American or Russian trunk prefix. A leading
  // 0 is one too, and a spreadsheet may have dropped it from the stored number.
  const trunkPrefix = /^[18](?=\d{10}$)|^0(?=\d{5})/;
  return withoutCallingCode(phone) ?? phone.replace(/\D/g, '').replace(trunkPrefix, '');
}

const LONG_STREET_TYPES = new Map([...SHORT_STREET_TYPES].map(([long, short]) => [short, long]));

/** "Königstraße" is also written "König Str.". A street's type alone is left as it was typed. */
function withStreetTypes(typed: string, forms: Map<string, string>): string {
  const words = typed.replace(/\Bstr(?:asse)?\b/g, ' str').split(' ');
  return words.length > 1 ? words.map((word) => forms.get(word) ?? word).join(' ') : typed;
}

/**
 * The ways to read a query, each a list of words. Text matches when it holds every word of one
 * reading. Further readings take punctuated digits for a phone number, and "Road" for "Rd".
 */
export function readingsOf(query: string): string[][] {
  // A word's closing comma or full stop is not part of it.
  const typed = foldLetters(query).replace(/(?<=\S)[,.;]+(?= |$)/g, '') || query.trim();
  const readings = new Set([
    typed,
    typed.replace(PHONE_LIKE, typedDigits),
    withStreetTypes(typed, SHORT_STREET_TYPES),
    withStreetTypes(typed, LONG_STREET_TYPES),
  ]);
  return [...readings].map((reading) => [...new Set(reading.split(' '))]);
}

/** The server's rule, for lists that are searched on the device. An empty query matches all. */
export function matchesSearch(text: string, query: string): boolean {
  const folded = foldForSearch(text);
  return readingsOf(query).some((words) => words.every((word) => folded.includes(word)));
}

/** The task number that a query such as "412" or "#412" could be. */
export function taskNumberIn(query: string): number | null {
  const digits = /^#? ?(\d{1,9})$/.exec(foldLetters(query))?.[1];
  return digits ? Number(digits) : null;
}
