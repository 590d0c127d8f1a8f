import type { ViewStyle } from "react-native";
import { Easing } from "react-native-reanimated";

const easing = Easing.bezier(0.2, 0, 0, 1);

/** Configurations for Reanimated's `withTiming`, which skips the animation under Reduce Motion. */
export const timings = {
  toggle: { duration: 160, easing },
  progress: { duration: 240, easing },
  sheetEnter: { duration: 280, easing },
  sheetExit: { duration: 200, easing },
};

export const pressedStyle: ViewStyle = {
  transform: [{ scale: 0.98 }],
  opacity: 0.85,
};
