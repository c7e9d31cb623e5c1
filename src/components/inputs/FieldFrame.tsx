import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '../../themes';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

export interface FieldProps<T> {
  label: string;
  value: T;
  onChange(value: T): void;
  error?: string;
  hint?: string;
  icon?: IconName;
}

interface FieldFrameProps extends Omit<
  FieldProps<unknown>,
  'value' | 'onChange' | 'label'
> {
  label?: string;
  focused?: boolean;
  children: ReactNode;
}

export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  return error || hint ? (
    <Text
      role={error ? 'alert' : undefined}
      size="small"
      tone={error ? 'danger' : 'muted'}
    >
      {error ?? hint}
    </Text>
  ) : null;
}

/** The label, filled box and message that every field shares. */
export function FieldFrame({
  label,
  icon,
  error,
  hint,
  focused,
  children,
}: FieldFrameProps) {
  const { card, accent, danger } = useColors();
  const borderColor = error ? danger : focused ? accent : card;
  return (
    <Stack gap="xs">
      {label ? (
        <Text size="small" tone="muted" aria-hidden>
          {label}
        </Text>
      ) : null}
      <Row
        gap="md"
        style={[styles.box, { backgroundColor: card, borderColor }]}
      >
        {icon && <Icon name={icon} tone="muted" size={20} />}
        {children}
      </Row>
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
