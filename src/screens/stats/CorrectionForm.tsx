import type { CallInput } from '../../../domain/calls';
import {
  DateTimeField,
  LinkButton,
  showToast,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { useCallForm, useToday } from '../../hooks';
import { useWords } from '../../i18n';

interface CorrectionFormProps {
  wish: CallInput<'correctDay'>;
  onBack(): void;
  onDone(): void;
}

export function CorrectionForm({ wish, onBack, onDone }: CorrectionFormProps) {
  const { t } = useWords();
  const isToday = useToday() === wish.date;
  const form = useCallForm('correctDay', wish, () => {
    showToast(t('common.saved'));
    onDone();
  });
  return (
    <>
      <Text tone="muted">
        {t(`corrections.intro.${wish.kind}`, {
          span: `${wish.inTime}–${wish.outTime}`,
        })}
      </Text>
      {(wish.kind === 'add' || wish.kind === 'change') && (
        <>
          <DateTimeField
            {...form.field('inTime')}
            mode="time"
            label={t('corrections.entry')}
          />
          <DateTimeField
            {...form.field('outTime')}
            mode="time"
            label={t('corrections.exit')}
            clearable={isToday}
            hint={isToday ? t('corrections.exitHint') : undefined}
          />
        </>
      )}
      <TextField
        {...form.field('reason')}
        label={t('common.reason')}
        hint={t('common.familyReads')}
      />
      <SubmitButton
        form={form}
        kind={wish.kind === 'void' ? 'danger' : 'filled'}
        label={t(wish.kind === 'void' ? 'corrections.void' : 'common.save')}
      />
      {!form.unsaved && (
        <LinkButton label={t('common.back')} onPress={onBack} />
      )}
    </>
  );
}
