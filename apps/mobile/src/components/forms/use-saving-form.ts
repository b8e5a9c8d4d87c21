import { ApiError } from '@dispatch/client';
import type { ErrorCode } from '@dispatch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { messageOf } from '../format';
import { showMarkedField } from './field';
import { useKeptAcrossSignIn } from './use-kept-across-sign-in';

export interface SavingOptions<Values extends FieldValues, Output> {
  schema: ZodType<Output, Values>;
  initial: NoInfer<Values>;
  /** The field beside which a refusal belongs, where the server names none. */
  fieldFor?: Partial<Record<ErrorCode, FieldPath<NoInfer<Values>>>>;
  /** Keeps what was typed, under this name, while the user signs in again. Never for a password. */
  keepAs?: string;
}

export interface SavingForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Makes the Save handler: it checks the input, runs once at a time, and shows what failed. */
  saveWith: (save: (output: Output) => Promise<unknown>) => () => void;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
  fieldErrors: string[];
}

/** A form checked by the same schema as the request. A failed save keeps what was typed. */
export function useSavingForm<Values extends FieldValues, Output>({
  schema,
  initial,
  fieldFor = {},
  keepAs,
}: SavingOptions<Values, Output>): SavingForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { errors, isSubmitting, isDirty, submitCount } = form.formState;
  const isRunning = useRef(false);
  useKeptAcrossSignIn<Values>(keepAs, {
    read: () => (isDirty ? form.getValues() : null),
    restore: (values) => form.reset(values, { keepDefaultValues: true }),
  });

  useEffect(() => {
    // A field can learn of its error a render later than its form does.
    if (submitCount > 0) requestAnimationFrame(showMarkedField);
  }, [submitCount]);

  function showFailure(error: unknown): void {
    const named = error instanceof ApiError ? Object.entries(error.fields) : [];
    const home = error instanceof ApiError && fieldFor[error.code as ErrorCode];
    if (home) named.push([home, error.message]);
    if (named.length === 0) named.push(['root', messageOf(error)]);
    for (const [name, message] of named) {
      form.setError(name in initial ? (name as FieldPath<Values>) : 'root', { message });
    }
  }

  const saveWith: SavingForm<Values, Output>['saveWith'] = (save) => async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await form.handleSubmit((output) => save(output).catch(showFailure))();
    isRunning.current = false;
  };

  const { root, ...named } = errors;
  const fieldErrors = Object.values(named).flatMap((error) =>
    // A list's error is on its items.
    [error].flat().flatMap((item) => (typeof item?.message === 'string' ? item.message : [])),
  );
  return { ...form, saveWith, isSaving: isSubmitting, problem: root?.message, fieldErrors };
}
