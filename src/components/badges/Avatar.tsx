import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '../../themes';
import { initialsOf } from '../../utils';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';

export interface AvatarProps {
  name: string;
  /** Shown in place of the initials. */
  icon?: IconName;
  dot?: Tone;
  large?: boolean;
}

export function Avatar({ name, icon, dot, large }: AvatarProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={large && [styles.ring, { borderColor: colors.accentFill }]}
    >
      <View
        style={[
          styles.disc,
          large && styles.large,
          { backgroundColor: colors.raised },
        ]}
      >
        {icon ? (
          <Icon name={icon} tone="accent" />
        ) : (
          <Text
            size={large ? 'title' : 'body'}
            weight="medium"
            allowFontScaling={false}
          >
            {initialsOf(name)}
          </Text>
        )}
      </View>
      {dot && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors[dot], borderColor: colors.page },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 96, height: 96 },
  ring: {
    alignSelf: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    padding: space.xs,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
