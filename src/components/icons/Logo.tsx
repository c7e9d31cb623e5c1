import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../themes';
import { Icon } from './Icon';

export function Logo() {
  const { accentFill } = useColors();
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: accentFill, boxShadow: `0 0 64px ${accentFill}80` },
      ]}
    >
      <Icon name="armchair" tone="onAccent" size={52} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 104,
    height: 104,
    borderRadius: radius.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
