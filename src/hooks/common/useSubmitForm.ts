import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import {
  calls,
  type CallInput,
  type CallName,
  type CallOutput,
  type CheckedInput,
} from '../../../domain/calls';
import type { Problem } from '../../../domain/common/fields';
import { Refusal } from '../../../domain/common/refusal';
import { showToast } from '../../components';
import { useWords } from '../../i18n';
import { call } from '../../services';

function sentenceFor(issue: z.core.$ZodRawIssue, t: TFunction) {
  if (issue.input === '' || issue.input === undefined) {
    return t('problems.required');
  }
  switch (issue.code) {
    case 'too_small':
      return t('problems.tooShort', { min: issue.minimum });
    case 'too_big':
      return t('problems.tooLong', { max: issue.maximum });
    case 'custom':
      return t(`problems.${issue.params?.problem as Problem}`, {
        replace: { example: String(issue.params?.example) },
      });
    default:
      return t('errors.invalid');
  }
}

/**
 * A form checked by a schema. A failed save keeps what was typed, and says why beside the
 * field at fault. If the member has left by the time of the answer, a toast gives it.
 */
export function useSubmitForm<Typed extends FieldValues, Checked, Output>(
  schema: z.ZodType<Checked, Typed>,
  initial: NoInfer<Typed>,
  save: (input: Checked) => Promise<Output>,
  onSaved?: (output: Output, input: Checked) => void,
) {
  const { t, failure } = useWords();
  const form = useForm<Typed, unknown, Checked>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver: zodResolver(schema, { error: issue => sentenceFor(issue, t) }),
  });
  const values = form.watch();
  const { errors, isSubmitting, isSubmitted, isDirty } = form.formState;

  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => {
      hasLeft.current = true;
    };
  }, []);

  // `onSaved` waits for the next render, in which nothing holds the screen open any more.
  const [saved, setSaved] = useState<[Output, Checked] | null>(null);
  const finish = useEffectEvent((result: [Output, Checked]) =>
    onSaved?.(...result),
  );
  useEffect(() => {
    if (saved) {
      finish(saved);
    }
  }, [saved]);

  const submit = form.handleSubmit(async input => {
    try {
      setSaved([await save(input), input]);
      if (hasLeft.current && onSaved) {
        showToast(t('common.saved'));
      }
    } catch (error) {
      if (hasLeft.current) {
        showToast(t('common.notSaved', { why: failure(error) }), 'error');
      }
      const field = error instanceof Refusal && error.facts.field;
      form.setError(
        field && typeof get(form.getValues(), field) === 'string'
          ? (field as Path<Typed>)
          : 'root',
        { message: failure(error) },
      );
    }
  });

  return {
    values,
    field: <Name extends Path<Typed>>(name: Name) => ({
      value: get(values, name) as NonNullable<PathValue<Typed, Name>>,
      error: (get(errors, name) as FieldError | undefined)?.message,
      onChange: (value: PathValue<Typed, Name>) =>
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        }),
    }),
    submit: () => !isSubmitting && submit(),
    busy: isSubmitting,
    failure: errors.root?.message,
    saved: saved !== null,
    /** Holds typing that leaving would lose. */
    unsaved: isDirty && saved === null,
  };
}

/** A form whose fields are a callable's input, checked by the server's own schema. */
export function useCallForm<N extends CallName>(
  name: N,
  initial: CallInput<N>,
  onSaved: (output: CallOutput<N>, input: CheckedInput<N>) => void,
) {
  const schema = calls[name].input as unknown as z.ZodType<
    CheckedInput<N>,
    CallInput<N> & FieldValues
  >;
  return useSubmitForm(
    schema,
    initial as CallInput<N> & FieldValues,
    input => call(name, input as CallInput<N>),
    onSaved,
  );
}
