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
