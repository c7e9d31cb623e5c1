import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { fontFamily, textSize, useColors, type Tone } from '../../themes';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof textSize;
  weight?: keyof typeof fontFamily;
  tone?: Tone;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  centered,
  fill,
  style,
  ...rest
}: TextProps) {
  const fontSize = textSize[size];
  const isLarge = fontSize >= textSize.title;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        styles.text,
        {
          color: useColors()[tone],
          fontFamily: fontFamily[weight],
          fontSize,
          lineHeight: Math.round(fontSize * (isLarge ? 1.3 : 1.42)),
        },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
