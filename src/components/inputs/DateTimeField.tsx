import { useDevice } from '../../device';
import { useWords } from '../../i18n';
import { IconButton } from '../buttons/IconButton';
import { showToast } from '../states/Toasts';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateTimeFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
  /** A phone's picker cannot be emptied, so an optional field needs a button for it. */
  clearable?: boolean;
}

export function DateTimeField({
  mode,
  clearable,
  value,
  onChange,
  ...frame
}: DateTimeFieldProps) {
  const { t } = useWords();
  const { DateTimeInput, reportCrash } = useDevice();
  return (
    <FieldFrame {...frame}>
      <DateTimeInput
        mode={mode}
        label={frame.label}
        value={value}
        onChange={onChange}
        onError={error => {
          reportCrash(error);
          showToast(t('crash.title'), 'error');
        }}
      />
      {clearable && value !== '' && (
        <IconButton
          icon="x"
          label={`${t('common.clear')} ${frame.label}`}
          onPress={() => onChange('')}
        />
      )}
    </FieldFrame>
  );
}
