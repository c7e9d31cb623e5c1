import { StyleSheet, Switch } from 'react-native';
import { space, useColors } from '../../themes';
import { Icon } from '../icons/Icon';
import { FieldNote, type FieldProps } from '../inputs/FieldFrame';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: FieldProps<boolean> & { disabled?: boolean }) {
  const { accentFill, muted, onAlert } = useColors();
  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} />}
      <Stack fill>
        <Text size="heading" aria-hidden>
          {label}
        </Text>
        <FieldNote hint={hint} />
      </Stack>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: accentFill, false: muted }}
        {...{ thumbColor: onAlert, activeThumbColor: onAlert }}
        hitSlop={space.md}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52 } });
