import { useTheme } from '@react-navigation/native';
import type { DateTimeInputProps } from '../../../src/device';
import { fontFamily, textSize } from '../../../src/themes';

const STYLE = {
  flex: 1,
  width: 0,
  height: 48,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fontFamily.regular,
  fontSize: textSize.body,
};

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  const { colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={{ ...STYLE, color: colors.text }}
    />
  );
}
