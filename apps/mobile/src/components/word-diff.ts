import { diff3Merge, diffComm } from 'node-diff3';

/** A word or a mark, with the space before it. Chinese and Japanese go by character. */
const WORD = /\s*(?:[\u3040-\u9fff]|[\p{L}\p{M}\p{N}]+(?:[.,:'’-][\p{L}\p{M}\p{N}]+)*|\S)/gu;

/** The first word gets a space too, so that it equals the same word further on. */
function wordsOf(text: string): string[] {
  return ` ${text.trim()}`.match(WORD) ?? [];
}

export interface TextPart {
  kind: 'same' | 'removed' | 'added';
  text: string;
}

export function diffWords(before: string, after: string): TextPart[] {
  return diffComm(wordsOf(before), wordsOf(after))
    .flatMap(({ common = [], buffer1 = [], buffer2 = [] }): TextPart[] => [
      { kind: 'same', text: common.join('') },
      { kind: 'removed', text: buffer1.join('') },
      { kind: 'added', text: buffer2.join('') },
    ])
    .filter(({ text }) => text !== '');
}

/** Applies both sets of changes to `base`. Where they overlap, it keeps both: theirs, then mine. */
export function combineTexts(base: string, theirs: string, mine: string): string {
  return diff3Merge(wordsOf(theirs), wordsOf(base), wordsOf(mine))
    .flatMap(({ ok, conflict }) => (conflict ? [...conflict.a, ...conflict.b] : (ok ?? [])))
    .join('')
    .trim();
}

const CONTEXT_WORDS = 5;
const MOST_CHANGED_WORDS = 24;
const MOST_PARTS = 9;

/** Cuts a diff down to its first changes and the words beside them. */
export function foldParts(whole: TextPart[]): { parts: TextPart[]; isFolded: boolean } {
  const cut = whole.slice(0, MOST_PARTS).map(({ kind, text }, index) => {
    const words = text.match(WORD) ?? [];
    const isSame = kind === 'same';
    const head = isSame ? (index === 0 ? 0 : CONTEXT_WORDS) : MOST_CHANGED_WORDS;
    const tail = isSame && index < whole.length - 1 ? CONTEXT_WORDS : 0;
    if (words.length <= head + tail + 2) return { kind, text };
    const end = words
      .slice(words.length - tail)
      .join('')
      .replace(/^[.,;:!?]*\s*/, '');
    return { kind, text: `${words.slice(0, head).join('')} … ${end}`.trimEnd() };
  });
  const parts: TextPart[] =
    whole.length > MOST_PARTS ? [...cut, { kind: 'same', text: ' …' }] : cut;
  return { parts, isFolded: parts.some(({ text }, index) => text !== whole[index]?.text) };
}
