import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../texts/Text';

interface CountTileProps {
  label: string;
  count: number;
  tone: Tone;
  /** With `onPress`, the tile is a filter that is on or off. */
  checked?: boolean;
  onPress?(): void;
}

export function CountTile({
  label,
  count,
  tone,
  checked,
  onPress,
}: CountTileProps) {
  const { card, accent } = useColors();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'checkbox' : 'group'}
      aria-label={`${label} ${count}`}
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: card, borderColor: checked ? accent : card },
      ]}
    >
      <Text size="title" weight="bold" tone={tone}>
        {count}
      </Text>
      <Text size="small" tone="muted" numberOfLines={1}>
        {label}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
