import { crc32 } from 'node:zlib';
import { searchText } from './folded-text';

/** A record's place in the index. It stays the same when the record's text changes. */
export type Slot = number;

/** Stands for no record, and holds no word. */
export const EMPTY_SLOT: Slot = 0;

/**
 * Finds the records whose text holds a piece of a word. It reads the list of distinct words, which
 * grows far more slowly than the texts do.
 */
export class WordIndex {
  /** By slot. */
  private readonly checksums: number[] = [0];
  private readonly textOfSlot: number[] = [0];
  /** Every text that a record has had gets a number. A replaced one points to the empty slot. */
  private readonly slotOfText: Slot[] = [EMPTY_SLOT];
  /** All words in one string, since one `indexOf` is far faster than a test of each. */
  private vocabulary = '';
  /** By word, in the vocabulary's order. */
  private readonly wordEnds: number[] = [];
  private readonly textsOfWord: number[][] = [];
  private readonly textsByWord = new Map<string, number[]>();

  /** Replaces a record's text, or adds a record when given the empty slot. */
  set(known: Slot, parts: (string | null)[]): Slot {
    const checksum = crc32(parts.join('\0')) | 0;
    if (known && this.checksums[known] === checksum) return known;

    const slot = known || this.textOfSlot.length;
    this.checksums[slot] = checksum;
    this.slotOfText[this.textOfSlot[slot] ?? 0] = EMPTY_SLOT;
    const textId = this.slotOfText.push(slot) - 1;
    this.textOfSlot[slot] = textId;
    for (const word of searchText(...parts).split(' ')) this.addWord(word, textId);
    return slot;
  }

  /** By slot: 1 where the record's text holds the piece. Null when no word does. */
  holding(piece: string): Uint8Array | null {
    const { vocabulary, wordEnds, textsOfWord, slotOfText } = this;
    let at = vocabulary.indexOf(piece);
    if (at < 0) return null;
    const marks = new Uint8Array(this.textOfSlot.length);
    for (let word = 0; word < wordEnds.length && at >= 0; word++) {
      const end = wordEnds[word] as number;
      if (at >= end) continue;
      const texts = textsOfWord[word] as number[];
      for (let i = 0; i < texts.length; i++) marks[slotOfText[texts[i] as number] as Slot] = 1;
      at = vocabulary.indexOf(piece, end);
    }
    marks[EMPTY_SLOT] = 0;
    return marks;
  }

  private addWord(word: string, textId: number): void {
    const known = this.textsByWord.get(word);
    if (known) {
      if (known.at(-1) !== textId) known.push(textId);
      return;
    }
    const texts = [textId];
    this.textsByWord.set(word, texts);
    this.textsOfWord.push(texts);
    this.vocabulary += `${word} `;
    this.wordEnds.push(this.vocabulary.length);
  }
}
