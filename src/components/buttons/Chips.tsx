import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_SIZE, useColors } from '../../themes';
import { CountBadge } from '../badges/CountBadge';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  unread?: number;
}

interface ChipProps {
  label: string;
  checked: boolean;
  unread?: number;
  role: 'radio' | 'checkbox';
  /** Narrower, where many share a row. */
  dense?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  checked,
  unread = 0,
  dense,
  ...touch
}: ChipProps) {
  const { accentFill, card } = useColors();
  return (
    <Touchable
      {...touch}
      aria-checked={checked}
      style={[
        styles.chip,
        dense && styles.dense,
        { backgroundColor: checked ? accentFill : card },
      ]}
    >
      <Text
        weight="medium"
        tone={checked ? 'onAccent' : 'text'}
        numberOfLines={1}
      >
        {label}
      </Text>
      <CountBadge count={unread} />
    </Touchable>
  );
}

interface ChipsProps<T> extends Pick<ChipProps, 'dense'> {
  label: string;
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
  /** One pill, like a switch, in place of separate ones. */
  joined?: boolean;
}

/** One choice among a few. */
export function Chips<T extends string>({
  label,
  options,
  value,
  onChange,
  joined,
  dense,
}: ChipsProps<T>) {
  const { card } = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!joined}
      style={joined && [styles.joined, { backgroundColor: card }]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          dense={dense}
          label={option.label}
          unread={option.unread}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    overflow: 'hidden',
  },
  dense: { paddingHorizontal: space.md },
  joined: { gap: 0, borderRadius: radius.pill },
});
