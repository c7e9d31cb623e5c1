import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { CODE_LENGTH, codeIn } from '../../../domain/auth/credentials';
import { fontFamily, radius, space, textSize, useColors } from '../../themes';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { FieldNote, type FieldProps } from './FieldFrame';

export function CodeField({
  label,
  value,
  onChange,
  error,
  hint,
}: FieldProps<string>) {
  const { card, text, accent, danger, line } = useColors();
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);
  return (
    <Stack gap="xs">
      <Text size="small" tone="muted" aria-hidden>
        {label}
      </Text>
      <OtpInput
        ref={boxes}
        type="alphanumeric"
        numberOfDigits={CODE_LENGTH}
        autoFocus={false}
        hideStick
        focusColor={accent}
        // The boxes' own handler would drop a pasted "ab12-cd34" without a word.
        textInputProps={{
          'aria-label': label,
          autoCapitalize: 'characters',
          autoCorrect: false,
          maxLength: 1000,
          value,
          onChangeText: typed => onChange(codeIn(typed)),
          // Their `inputMode` would override this, and a Korean phone would offer Hangul.
          inputMode: undefined,
          keyboardType: Platform.select({
            ios: 'ascii-capable',
            android: 'visible-password',
          }),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...styles.box,
            backgroundColor: card,
            borderColor: error ? danger : line,
          },
          pinCodeTextStyle: { ...styles.letter, color: text },
        }}
      />
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: space.xs },
  box: { flex: 1, height: 52, borderRadius: radius.field },
  letter: { fontFamily: fontFamily.bold, fontSize: textSize.heading },
});
