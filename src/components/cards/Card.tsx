import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useColors, type Tone } from '../../themes';
import { Touchable } from '../buttons/Touchable';

interface CardProps {
  /** Colors the left edge. */
  edge?: Tone;
  /** For screen readers, when the content has no words. */
  label?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ edge, label, onPress, style, children }: CardProps) {
  const colors = useColors();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      aria-label={label}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    >
      {edge && (
        <View
          style={[
            styles.edge,
            {
              backgroundColor:
                edge === 'accent' ? colors.accentFill : colors[edge],
            },
          ]}
        />
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
