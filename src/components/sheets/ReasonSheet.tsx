import { useWords } from '../../i18n';
import type { FieldProps } from '../inputs/FieldFrame';
import { SubmitButton, type SubmittedForm } from '../inputs/SubmitButton';
import { TextField } from '../inputs/TextField';
import { Text } from '../texts/Text';
import { Sheet, type SheetProps } from './Sheet';

interface ReasonSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  intro: string;
  action: string;
  form: SubmittedForm & {
    field(name: 'reason'): Omit<FieldProps<string>, 'label'>;
  };
}

/** Asks a teacher why, before something is taken from a family. */
export function ReasonSheet({
  intro,
  action,
  form,
  ...sheet
}: ReasonSheetProps) {
  const { t } = useWords();
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{intro}</Text>
      <TextField
        {...form.field('reason')}
        label={t('common.reason')}
        hint={t('common.familyReads')}
      />
      <SubmitButton form={form} kind="danger" label={action} />
    </Sheet>
  );
}
