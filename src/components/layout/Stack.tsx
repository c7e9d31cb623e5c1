import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../../themes';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Stack({ gap, fill, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[gap && { gap: space[gap] }, fill && styles.fill, style]}
    />
  );
}

interface RowProps extends StackProps {
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', spread, wrap, style, ...rest }: RowProps) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
