import type { FieldValues } from 'react-hook-form';
import type { ZodObject, ZodType } from 'zod';

export type Name<Values> = keyof Values & string;

/** What a person sees as one field. It merges as a whole, even if several values hold it. */
export interface DraftField<Values> {
  label: string;
  names: Name<Values>[];
  /** Free text, of which two versions can be combined. */
  isText?: boolean;
}

export interface Draft<Values> {
  /** The saved values that each field was typed against. */
  base: Values;
  /** Saves that got no answer, and so may be stored. Each holds only the fields that it sent. */
  unanswered: Partial<Values>[];
}

export interface Merged<Values> extends Draft<Values> {
  values: Values;
}

export function pick<Values>(values: Values, names: Name<Values>[]): Partial<Values> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
}

function without<Values>(values: Partial<Values>, names: string[]): Partial<Values> {
  const kept = Object.entries(values).filter(([name]) => !names.includes(name));
  return Object.fromEntries(kept) as Partial<Values>;
}

/** The three-way merge of a form's values with a record that others may change. */
export class Merger<Values extends FieldValues> {
  constructor(
    private readonly schema: Pick<ZodObject, 'shape'>,
    private readonly fields: DraftField<Values>[],
  ) {}

  /** Compares values as they would be stored, so that a trailing space is no change. */
  private isSame({ names }: DraftField<Values>, a: Partial<Values>, b: Partial<Values>): boolean {
    return names.every((name) => {
      const stored = (value: unknown): string => {
        const parsed = (this.schema.shape[name] as ZodType).safeParse(value);
        return JSON.stringify((parsed.success ? parsed.data : value) ?? null);
      };
      return a[name] === b[name] || stored(a[name]) === stored(b[name]);
    });
  }

  private sentValues(draft: Draft<Values>, { names }: DraftField<Values>): Partial<Values>[] {
    return draft.unanswered.filter((sent) => names.every((name) => name in sent));
  }

  differing(a: Values, b: Values): DraftField<Values>[] {
    return this.fields.filter((field) => !this.isSame(field, a, b));
  }

  /** The fields that a save must send. One that was put back after a lost reply is among them. */
  changed(draft: Draft<Values>, values: Values): DraftField<Values>[] {
    return this.fields.filter((field) =>
      [values, ...this.sentValues(draft, field)].some(
        (typed) => !this.isSame(field, draft.base, typed),
      ),
    );
  }

  /** From now on the field counts as typed against `saved`. */
  rebase(draft: Draft<Values>, { names }: DraftField<Values>, saved: Values): Draft<Values> {
    return {
      base: { ...draft.base, ...pick(saved, names) },
      unanswered: draft.unanswered.map((sent) => without(sent, names)),
    };
  }

  /**
   * Takes `saved` wherever the form was left alone. A field that both sides changed differently
   * keeps its old base: a clash is a field whose base still differs from `saved`.
   */
  merge(draft: Draft<Values>, values: Values, saved: Values): Merged<Values> {
    const changed = this.changed(draft, values);
    return this.differing(draft.base, saved).reduce<Merged<Values>>(
      (merged, field) => {
        const rebased = { ...merged, ...this.rebase(merged, field, saved) };
        if (!changed.includes(field))
          return { ...rebased, values: { ...merged.values, ...pick(saved, field.names) } };
        const isOurs = [values, ...this.sentValues(draft, field)].some((typed) =>
          this.isSame(field, saved, typed),
        );
        return isOurs ? rebased : merged;
      },
      { base: draft.base, unanswered: draft.unanswered, values },
    );
  }
}
