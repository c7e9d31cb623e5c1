import { View } from 'react-native';
import { Text, type TextProps } from './Text';

interface FigureProps extends Pick<TextProps, 'size' | 'tone'> {
  label: string;
  value: string;
}

/** A number under its name. */
export function Figure({ label, value, size = 'heading', tone }: FigureProps) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Text size="small" tone="muted">
        {label}
      </Text>
      <Text size={size} weight="bold" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
