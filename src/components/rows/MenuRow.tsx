import { StyleSheet } from 'react-native';
import { space } from '../../themes';
import { CountBadge } from '../badges/CountBadge';
import { Touchable } from '../buttons/Touchable';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';

export interface MenuRowProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  value?: string;
  unread?: number;
  danger?: boolean;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
}

export function MenuRow({
  label,
  onPress,
  icon,
  value,
  unread = 0,
  danger,
  checked,
}: MenuRowProps) {
  const tone = danger ? 'danger' : 'text';
  const isChoice = checked !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text size="heading" tone={tone} fill>
        {label}
      </Text>
      {value ? <Text tone="muted">{value}</Text> : null}
      <CountBadge count={unread} />
      {checked && <Icon name="check" tone="accent" />}
      {!isChoice && !danger && (
        <Icon name="chevron-right" tone="muted" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});
