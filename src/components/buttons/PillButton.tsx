import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH_SIZE, useColors } from '../../themes';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

const TONES = {
  filled: 'onAccent',
  outlined: 'text',
  danger: 'danger',
} as const;

export interface PillButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Lower, and shares a row with others. */
  compact?: boolean;
}

export function PillButton({
  label,
  onPress,
  kind = 'filled',
  icon,
  busy,
  disabled,
  compact,
}: PillButtonProps) {
  const colors = useColors();
  const tone = disabled ? 'muted' : TONES[kind];
  const fill = disabled ? colors.raised : colors.accentFill;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.pill,
        compact && styles.compact,
        kind === 'filled'
          ? { backgroundColor: fill, borderColor: fill }
          : {
              borderColor:
                tone === 'danger' ? colors.danger : `${colors.muted}66`,
            },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text
        size={compact ? 'body' : 'heading'}
        weight="medium"
        tone={tone}
        centered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  compact: { minHeight: TOUCH_SIZE, flexGrow: 1, flexShrink: 1 },
});
