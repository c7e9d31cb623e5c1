import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import type { IconName } from '../icons/glyphs';
import { BareInput } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  paragraph: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  label: { autoCapitalize: 'characters', autoCorrect: false },
  verbatim: VERBATIM,
  search: { ...VERBATIM, inputMode: 'search' },
  amount: { inputMode: 'decimal' },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  login: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

const ICONS: Partial<Record<keyof typeof KINDS, IconName>> = {
  name: 'user',
  search: 'search',
  email: 'mail',
  phone: 'phone',
  login: 'user',
  password: 'lock',
  newPassword: 'lock',
};

interface TextFieldProps extends FieldProps<string> {
  /** Chooses the keypad, the icon and what the phone may fill in. */
  kind?: keyof typeof KINDS;
  /** Shows the label inside the empty box, not above it. */
  inlineLabel?: boolean;
  placeholder?: string;
  onSubmit?(): void;
}

export function TextField({
  label,
  value,
  onChange,
  kind = 'text',
  inlineLabel,
  placeholder,
  onSubmit,
  ...frame
}: TextFieldProps) {
  const { t } = useWords();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <FieldFrame
      icon={ICONS[kind]}
      {...frame}
      label={inlineLabel ? undefined : label}
      focused={focused}
    >
      <BareInput
        {...KINDS[kind]}
        aria-label={label}
        placeholder={inlineLabel ? label : placeholder}
        value={value}
        secureTextEntry={secret && !revealed}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, kind === 'paragraph' && styles.paragraph]}
      />
      <View style={styles.trailing}>
        {secret && (
          <IconButton
            tone="muted"
            icon={revealed ? 'eye' : 'eye-off'}
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {kind === 'search' && value !== '' && (
          <IconButton
            tone="muted"
            icon="x"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function SearchField(props: FieldProps<string>) {
  return <TextField {...props} kind="search" inlineLabel />;
}

const styles = StyleSheet.create({
  input: { minHeight: 50, paddingVertical: space.md },
  paragraph: { minHeight: 112 },
  trailing: { marginRight: -space.md },
});
