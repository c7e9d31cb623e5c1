import { StyleSheet } from 'react-native';
import { radius, TOUCH_SIZE, useColors, type Tone } from '../../themes';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, tone, filled, ...touch }: IconButtonProps) {
  const { accentFill } = useColors();
  return (
    <Touchable
      {...touch}
      style={[
        styles.button,
        filled && { backgroundColor: accentFill },
        touch.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={filled ? 'onAccent' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  disabled: { opacity: 0.35 },
});
