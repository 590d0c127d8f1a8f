import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "./tokens";

/** The factor by which Text grows: the system's font scale, up to `MAX_FONT_SCALE`. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
