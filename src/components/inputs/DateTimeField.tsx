import { useDevice } from '../../device';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateTimeFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...frame
}: DateTimeFieldProps) {
  const { DateTimeInput } = useDevice();
  return (
    <FieldFrame {...frame}>
      <DateTimeInput
        mode={mode}
        label={frame.label}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
