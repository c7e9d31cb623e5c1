import { useDevice } from '../../device';
import { useWords } from '../../i18n';
import { IconButton } from '../buttons/IconButton';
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
  const { DateTimeInput } = useDevice();
  return (
    <FieldFrame {...frame}>
      <DateTimeInput
        mode={mode}
        label={frame.label}
        value={value}
        onChange={onChange}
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
