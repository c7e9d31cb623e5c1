import { clamp } from 'es-toolkit';
import { scale } from 'react-native-size-scaling';

const WANTED_HEIGHT = 72;

// The curved bar takes a height from 50 to 90, and scales it to the screen.
export const TAB_BAR_UNSCALED = clamp(
  (WANTED_HEIGHT * 100) / scale(100),
  50,
  90,
);
export const TAB_BAR_HEIGHT = scale(TAB_BAR_UNSCALED);
/** How far the center button stands above the bar. */
export const TAB_BAR_RISE = 26;
