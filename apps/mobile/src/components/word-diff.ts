import { diffArrays } from 'diff/lib/diff/array.js';

/** A word or a mark, with the space before it. Chinese and Japanese go by character. */
const WORD = /\s*(?:[\u3040-\u9fff]|[\p{L}\p{M}\p{N}]+(?:[.,:'’-][\p{L}\p{M}\p{N}]+)*|\S)/gu;

/** The first word gets a space too, so that it equals the same word further on. */
function wordsOf(text: string): string[] {
  return ` ${text.trim()}`.match(WORD) ?? [];
}

/** Past this many changed words a text counts as rewritten, which bounds the time that a diff takes. */
const MOST_EDITS = 600;

export interface TextPart {
  kind: 'same' | 'removed' | 'added';
  text: string;
}

function runsOf(before: string, after: string): { kind: TextPart['kind']; words: string[] }[] {
  const [from, to] = [wordsOf(before), wordsOf(after)];
  return (
    diffArrays(from, to, { maxEditLength: MOST_EDITS })?.map(({ added, removed, value }) => ({
      kind: added ? 'added' : removed ? 'removed' : 'same',
      words: value,
    })) ?? [
      { kind: 'removed', words: from },
      { kind: 'added', words: to },
    ]
  );
}

export function diffWords(before: string, after: string): TextPart[] {
  return runsOf(before, after)
    .map(({ kind, words }) => ({ kind, text: words.join('') }))
    .filter(({ text }) => text !== '');
}

/** For each word of `base`, and for its end: what an edit put before it, and whether it stayed. */
function editsByWord(base: string, edited: string): { added: string; isKept: boolean }[] {
  const edits = [];
  let added = '';
  for (const { kind, words } of runsOf(base, edited)) {
    for (const word of words) {
      if (kind === 'added') added += word;
      else {
        edits.push({ added, isKept: kind === 'same' });
        added = '';
      }
    }
  }
  return [...edits, { added, isKept: true }];
}

/** Applies both sets of changes to `base`. Where they overlap, it keeps both: theirs, then mine. */
export function combineTexts(base: string, theirs: string, mine: string): string {
  const [theirEdits, myEdits] = [editsByWord(base, theirs), editsByWord(base, mine)];
  let combined = '';
  // The three versions of the stretch since the last word that both sides kept.
  let [old, their, my] = ['', '', ''];
  for (const [index, word] of [...wordsOf(base), ''].entries()) {
    const [theirEdit, myEdit] = [theirEdits[index], myEdits[index]];
    their += theirEdit?.added;
    my += myEdit?.added;
    if (theirEdit?.isKept && myEdit?.isKept) {
      combined += [...new Set([their, my])].filter((version) => version !== old).join('') + word;
      [old, their, my] = ['', '', ''];
    } else {
      old += word;
      if (theirEdit?.isKept) their += word;
      if (myEdit?.isKept) my += word;
    }
  }
  return combined.trim();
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
