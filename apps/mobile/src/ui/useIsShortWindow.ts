import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 700;

/** True on a small phone or with large text, where a picture would push the controls off the screen. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
