import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFamily, textSize, useColors } from '../../themes';

/** A text input in the theme's type and colors, with no box of its own. */
export function BareInput({ style, ...rest }: TextInputProps) {
  const { text, muted, accentFill } = useColors();
  return (
    <TextInput
      placeholderTextColor={muted}
      cursorColor={accentFill}
      {...rest}
      style={[styles.input, { color: text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: fontFamily.regular,
    fontSize: textSize.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
