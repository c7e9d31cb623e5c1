import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../themes';
import { Text } from '../texts/Text';

export function CountBadge({ count }: { count: number }) {
  const { alertFill } = useColors();
  return count === 0 ? null : (
    <View style={[styles.badge, { backgroundColor: alertFill }]}>
      <Text
        size="tiny"
        weight="bold"
        tone="onAlert"
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
