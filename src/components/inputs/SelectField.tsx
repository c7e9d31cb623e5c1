import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n';
import type { Option } from '../buttons/Chips';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../texts/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps extends FieldProps<string> {
  options: Option<string>[];
}

export function SelectField({
  options,
  value,
  onChange,
  ...frame
}: SelectFieldProps) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const shown =
    options.find(option => option.value === value)?.label ?? t('common.choose');
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.value}
      >
        <Text fill tone={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" size={20} />
      </Touchable>
      <ChoiceSheet
        title={frame.label}
        visible={open}
        onClose={() => setOpen(false)}
        choices={options.map(option => ({
          label: option.label,
          checked: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 50, flexDirection: 'row', alignItems: 'center' },
});
