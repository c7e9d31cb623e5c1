import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, type Tone } from '../../themes';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  /** For screen readers, when several links share a label. */
  spoken?: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

export function LinkButton({
  label,
  spoken,
  tone = 'accent',
  ...touch
}: LinkButtonProps) {
  return (
    <Touchable {...touch} label={spoken} style={styles.link}>
      <Text tone={touch.disabled ? 'muted' : tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
  },
});
