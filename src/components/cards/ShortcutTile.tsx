import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { CountBadge } from '../badges/CountBadge';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';
import { Card } from './Card';

interface ShortcutTileProps {
  icon: IconName;
  label: string;
  unread?: number;
  onPress(): void;
}

export function ShortcutTile({
  icon,
  label,
  unread = 0,
  onPress,
}: ShortcutTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} tone="accent" size={24} />
      <Text
        size="tiny"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={unread} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 0,
  },
  label: { letterSpacing: -0.4 },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
});
