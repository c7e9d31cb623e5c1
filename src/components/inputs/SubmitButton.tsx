import { useContext, useEffect } from 'react';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { Stack } from '../layout/Stack';
import { UnsavedContext } from '../sheets/Sheet';
import { Notice } from '../states/Notice';

export interface SubmittedForm {
  submit(): void;
  busy: boolean;
  unsaved: boolean;
  failure?: string;
}

interface SubmitButtonProps extends Pick<
  PillButtonProps,
  'label' | 'kind' | 'disabled'
> {
  form: SubmittedForm;
}

/** A form's button, under whatever went wrong that is no single field's fault. */
export function SubmitButton({ form, ...button }: SubmitButtonProps) {
  const tellSheet = useContext(UnsavedContext);
  const stage = form.busy ? 'saving' : 'typing';
  useEffect(() => {
    tellSheet(form.unsaved ? stage : null);
    return () => tellSheet(null);
  }, [tellSheet, form.unsaved, stage]);
  return (
    <Stack gap="sm">
      {form.failure ? <Notice tone="danger" text={form.failure} /> : null}
      <PillButton {...button} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
}
