import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const WHOLE = { scale: 1, x: 0, y: 0 };

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }) {
  const view = useSharedValue(WHOLE);
  const zoomTo = (scale: number) =>
    view.set(scale > 1 ? { ...view.get(), scale: Math.min(scale, 5) } : WHOLE);
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomTo(view.get().scale * scaleChange)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => zoomTo(view.get().scale > 1 ? 1 : 2.5)),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        view.set(scale > 1 ? { scale, x: x + changeX, y: y + changeY } : WHOLE);
      }),
  );
  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [view]);
  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
