import { ApiError, NetworkError } from '@dispatch/client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import type { ZodObject } from 'zod';
import { createStore, useStore } from 'zustand';
import { newId } from '@/platform/ids';
import { isGone } from '../load-state';
import { combineTexts } from '../word-diff';
import type { Clash } from './clash-panel';
import { type Draft, type DraftField, Merger, type Name, pick } from './merge';
import { useKeptAcrossSignIn } from './use-kept-across-sign-in';
import { type SavingForm, type SavingOptions, useSavingForm } from './use-saving-form';

/** Past this, the record is changing faster than it can be saved. */
const MOST_ROUNDS = 5;

type SavedRecord = { id: string; version?: number };

export interface DraftOptions<Saved, Values extends FieldValues, Output> extends Pick<
  SavingOptions<Values, Output>,
  'fieldFor'
> {
  /** As in "This task has been deleted". */
  noun: string;
  schema: SavingOptions<Values, Output>['schema'] & Pick<ZodObject, 'shape'>;
  fields: DraftField<NoInfer<Values>>[];
  /** The newest copy that the screen has. Without one, the form creates a record. */
  saved: Saved | undefined;
  valuesOf: (saved: Saved | undefined) => NoInfer<Values>;
  /** Whom a new record was begun for. A kept draft returns only to a form begun for the same. */
  startedFor?: string;
  /** A field's value in words, for a clash. The default is the value itself. */
  describe?: (
    name: Name<NoInfer<Values>>,
    values: NoInfer<Values>,
    saved: Saved | undefined,
  ) => string | undefined;
  /** Sent again with the same id, it must return the record that was stored the first time. */
  create?: (output: NoInfer<Output>, id: string) => Promise<Saved>;
  /** `seen` is the copy that was on screen when Save was pressed; `saved` can be newer. */
  update: (changes: Partial<NoInfer<Output>>, saved: Saved, seen?: Saved) => Promise<Saved>;
  /** Gets the newer copy after a `version_conflict`. */
  reload?: (id: string, conflict: ApiError) => Promise<Saved>;
}

export interface DraftForm<Saved, Values extends FieldValues, Output> extends SavingForm<
  Values,
  Output
> {
  /** Makes the Save handler. It does not call `onSaved` while a clash is open. */
  saveThen: (onSaved: (saved: Saved) => void) => () => void;
  /** The copy that the form has merged so far. */
  saved: Saved | undefined;
  hasChanges: boolean;
  /** Creating failed in a way that leaves open whether the record was stored. */
  isUnconfirmed: boolean;
  clashes: Clash[];
  /** Drops what was typed in the field that holds this value. */
  revert: (name: Name<Values>) => void;
  /** A save found the record deleted. */
  isDeleted: boolean;
  /** Keeps the values, and makes the next save create a record. */
  detach: () => void;
}

interface State<Saved, Values> extends Draft<Values> {
  id: string;
  saved: Saved | undefined;
  isUnconfirmed?: boolean;
}

function mayBeStored(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 409);
}

/**
 * The form for a record that others may change too. It follows their changes in the fields left
 * alone, asks where both changed one, sends only what changed, and is safe to save again after a
 * lost reply.
 */
export function useDraftForm<Saved extends SavedRecord, Values extends FieldValues, Output>(
  options: DraftOptions<Saved, Values, Output>,
): DraftForm<Saved, Values, Output> {
  const { noun, schema, fields, saved: newest, valuesOf, fieldFor } = options;
  const merger = new Merger(schema, fields);
  const [store] = useState(() =>
    createStore<State<Saved, Values>>(() => ({
      id: newest?.id ?? newId(),
      saved: newest,
      base: valuesOf(newest),
      unanswered: [],
    })),
  );
  const state = useStore(store);
  const form = useSavingForm({ schema, initial: store.getInitialState().base, fieldFor });
  const values = useWatch({ control: form.control }) as Values;
  const queryClient = useQueryClient();

  function show(next: Partial<Values>): void {
    for (const [name, value] of Object.entries(next) as [FieldPath<Values>, never][]) {
      if (value !== form.getValues(name))
        form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
    }
  }

  function follow(saved: Saved): void {
    const merged = merger.merge(store.getState(), form.getValues(), valuesOf(saved));
    store.setState({ saved, base: merged.base, unanswered: merged.unanswered });
    show(merged.values);
  }

  /** Notes what is sent until the server has answered. */
  async function send(sent: Partial<Values>, request: () => Promise<Saved>): Promise<Saved> {
    store.setState(({ unanswered }) => ({ unanswered: [...unanswered, sent] }));
    try {
      return await request();
    } catch (error) {
      const { saved, unanswered } = store.getState();
      // Had an earlier attempt created the record, the server would have returned it.
      const earlier = !saved && isRefusal(error) ? [] : unanswered.slice(0, -1);
      const open = mayBeStored(error) ? unanswered : earlier;
      store.setState({ unanswered: open, isUnconfirmed: open.length > 0 });
      throw error;
    }
  }

  /** Resolves with null when a clash needs an answer first. */
  async function saveRound(roundsLeft: number): Promise<Saved | null> {
    const { id, saved } = store.getState();
    if (saved) follow(saved);
    const typed = { ...form.getValues() };

    if (!saved) {
      const { create } = options;
      if (!create) throw new Error(`This form cannot create a ${noun}`);
      const created = await send(typed, () => create(schema.parse(typed), id));
      // Any attempt may be the one that was stored, so what differs from the first is sent after it.
      const [first, ...later] = store.getState().unanswered;
      if (later.length === 0) return finish(created, typed);
      store.setState({ saved: created, base: first as Values, unanswered: later });
      return saveRound(roundsLeft);
    }

    const draft = store.getState();
    if (merger.differing(draft.base, valuesOf(saved)).length > 0) return null;
    const names = merger.changed(draft, typed).flatMap((field) => field.names);
    if (names.length === 0) return finish(saved, typed);
    const changes = pick(schema.parse(typed), names as Name<Output>[]);
    try {
      const request = (): Promise<Saved> => options.update(changes, saved, state.saved);
      return finish(await send(pick(typed, names), request), typed);
    } catch (error) {
      const isConflict = error instanceof ApiError && error.code === 'version_conflict';
      if (!isConflict || !options.reload) throw error;
      follow(await options.reload(id, error));
      if (roundsLeft === 0) throw new Error(`This ${noun} keeps changing. Save again`);
      return saveRound(roundsLeft - 1);
    }
  }

  function finish(saved: Saved, submitted: Values): Saved {
    const base = valuesOf(saved);
    const typedSince = merger.differing(submitted, form.getValues()).flatMap(({ names }) => names);
    store.setState({ saved, base, unanswered: [] });
    show({ ...base, ...pick(form.getValues(), typedSince) });
    return saved;
  }

  const mutation = useMutation({
    mutationFn: () => saveRound(MOST_ROUNDS),

    // After a failure too: a conflict means that the screen is old, and a lost reply may be stored.
    onSettled: () => void queryClient.invalidateQueries(),
  });

  const saveThen: DraftForm<Saved, Values, Output>['saveThen'] = (onSaved) =>
    form.saveWith(async () => {
      const saved = await mutation.mutateAsync().catch((error: unknown) => {
        if (!store.getState().saved || !isGone(error as Error)) throw error;
        throw new Error(`This ${noun} has been deleted. What you typed is still here`);
      });
      if (saved) onSaved(saved);
    });

  const followNewest = useEffectEvent((copy: Saved) => {
    const { id, saved } = store.getState();
    // A refresh can be older than the copy that a save has just returned.
    if (copy.id === id && (copy.version ?? 0) >= (saved?.version ?? 0)) follow(copy);
  });
  useEffect(() => {
    if (newest) followNewest(newest);
  }, [newest]);

  const hasChanges = merger.changed(state, values).length > 0;
  const keptAs = `${noun}:${newest?.id ?? `new${options.startedFor ?? ''}`}`;
  useKeptAcrossSignIn<State<Saved, Values> & { values: Values }>(keptAs, {
    read: () => (hasChanges ? { ...store.getState(), values: form.getValues() } : null),
    restore: ({ values: typed, ...kept }) => {
      store.setState(kept);
      show(typed);
      if (newest) follow(newest);
    },
  });

  const theirs = state.saved ? valuesOf(state.saved) : state.base;
  function resolve(field: DraftField<Values>, chosen: Partial<Values>): void {
    const saved = store.getState().saved;
    if (saved) store.setState((draft) => merger.rebase(draft, field, valuesOf(saved)));
    show(chosen);
  }

  function clashIn(field: DraftField<Values>): Clash {
    const name = field.names[0] as Name<Values>;
    const words = (side: Values): string =>
      options.describe?.(name, side, state.saved) ?? String(side[name] ?? '').trim();
    const combined = (): Partial<Values> =>
      ({
        [name]: combineTexts(words(state.base), words(theirs), words(values)),
      }) as Partial<Values>;
    return {
      label: field.label,
      before: field.isText ? words(state.base) : undefined,
      theirs: words(theirs),
      mine: words(values),
      keepMine: () => resolve(field, {}),
      takeTheirs: () => resolve(field, pick(theirs, field.names)),
      combine: field.isText ? () => resolve(field, combined()) : undefined,
    };
  }

  return {
    ...form,
    saveThen,
    saved: state.saved,
    hasChanges,
    isUnconfirmed: !!state.isUnconfirmed && !state.saved,
    clashes: merger.differing(state.base, theirs).map(clashIn),
    revert: (name) => {
      const field = fields.find(({ names }) => names.includes(name));
      const { saved } = store.getState();
      if (field) resolve(field, pick(valuesOf(saved), field.names));
    },
    isDeleted: !!state.saved && isGone(mutation.error),
    detach: () =>
      store.setState(
        { id: newId(), saved: undefined, base: valuesOf(undefined), unanswered: [] },
        true,
      ),
  };
}
