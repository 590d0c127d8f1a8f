import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "./Icon";
import { MAX_FONT_SCALE, typography, type ColorName } from "./tokens";

interface LineIconProps {
  icon: LucideIcon;
  size?: number;
  color: ColorName;
}

/** An icon that is centered on the first line of the small text beside it, at any font scale. */
export function LineIcon(props: LineIconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const height =
    typography.bodySmall.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});
