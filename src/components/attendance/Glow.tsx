import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../themes';

/** A light in a card's corner, which fades in and out. */
export function Glow({ lit }: { lit: boolean }) {
  const { accentFill } = useColors();
  const id = useId();
  const fade = useAnimatedStyle(
    () => ({ opacity: withTiming(lit ? 1 : 0, { duration: 600 }) }),
    [lit],
  );
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="8%" cy="0%" fx="8%" fy="0%" r="80%">
            <Stop offset="0" stopColor={accentFill} stopOpacity={0.28} />
            <Stop offset="1" stopColor={accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  );
}
