import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE, useColors } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';
import type { FieldProps } from './FieldFrame';

export function Checkbox({ label, value, onChange }: FieldProps<boolean>) {
  const { accentFill, muted } = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View
        style={[
          styles.box,
          value
            ? { backgroundColor: accentFill, borderColor: accentFill }
            : { borderColor: muted },
        ]}
      >
        {value && <Icon name="check" tone="onAccent" size={16} />}
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  box: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
