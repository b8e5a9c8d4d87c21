import { crc32 } from 'node:zlib';
import { foldForSearch } from '@dispatch/domain';

/** A record's place in the index. It stays the same when the record's text changes. */
export type Slot = number;

/** Stands for no record, and holds no word. */
export const EMPTY_SLOT: Slot = 0;

/**
 * Finds the records whose text holds a piece of a word. It reads the list of distinct words, which
 * grows far more slowly than the texts do.
 */
export class WordIndex {
  private readonly slots = new Map<string | number, Slot>();
  private readonly checksums: number[] = [0];
  /** Every text that a record has had gets a number. A replaced one points to the empty slot. */
  private readonly slotOfText: Slot[] = [EMPTY_SLOT];
  private readonly textOfSlot: number[] = [0];
  private readonly textsWithWord = new Map<string, number[]>();
  /** All words in one string, since one `indexOf` is far faster than a test of each. */
  private vocabulary = '';
  private readonly words: { end: number; texts: number[] }[] = [];

  slotOf(key: string | number): Slot | undefined {
    return this.slots.get(key);
  }

  /** Adds a record, or replaces its text. */
  set(key: string | number, parts: (string | null)[]): Slot {
    const slot = this.slots.get(key) ?? this.textOfSlot.length;
    // A character that folding leaves alone, so that no match spans two parts.
    const text = parts.filter(Boolean).join('\0');
    const checksum = crc32(text) | 0;
    if (this.checksums[slot] === checksum) return slot;

    this.slots.set(key, slot);
    this.checksums[slot] = checksum;
    this.slotOfText[this.textOfSlot[slot] ?? 0] = EMPTY_SLOT;
    const textId = this.slotOfText.push(slot) - 1;
    this.textOfSlot[slot] = textId;
    for (const word of foldForSearch(text).split(/[ \0]/)) this.addWord(word, textId);
    return slot;
  }

  /** By slot: 1 where the record's text holds the piece. */
  holding(piece: string): Uint8Array {
    const marks = new Uint8Array(this.textOfSlot.length);
    for (let at = this.vocabulary.indexOf(piece); at >= 0;) {
      const word = this.wordAt(at);
      if (!word) break;
      for (const textId of word.texts) marks[this.slotOfText[textId] ?? EMPTY_SLOT] = 1;
      at = this.vocabulary.indexOf(piece, word.end);
    }
    marks[EMPTY_SLOT] = 0;
    return marks;
  }

  private addWord(word: string, textId: number): void {
    const known = this.textsWithWord.get(word);
    if (known) {
      if (known.at(-1) !== textId) known.push(textId);
      return;
    }
    const texts = [textId];
    this.textsWithWord.set(word, texts);
    this.vocabulary += `${word} `;
    this.words.push({ end: this.vocabulary.length, texts });
  }

  private wordAt(position: number): { texts: number[]; end: number } | undefined {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.words[middle]?.end ?? 0) > position) high = middle;
      else low = middle + 1;
    }
    return this.words[low];
  }
}
