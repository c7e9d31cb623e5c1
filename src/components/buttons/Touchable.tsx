import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../themes';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  /** For screen readers, when the content does not say it all. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

export function Touchable({ label, style, onPress, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ color: `${useColors().muted}33`, foreground: true }}
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
