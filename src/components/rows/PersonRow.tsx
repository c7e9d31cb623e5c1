import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Identity, type IdentityProps } from './Identity';

interface PersonRowProps extends IdentityProps {
  onPress?(): void;
  /** At the row's end. */
  children?: ReactNode;
}

export function PersonRow({ onPress, children, ...identity }: PersonRowProps) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <Identity {...identity} />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
});
