import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { typography, type ColorName } from "./tokens";
import { useTextScale } from "./useTextScale";

interface LineIconProps {
  icon: LucideIcon;
  size?: number;
  color: ColorName;
}

/** An icon that is centered on the first line of the small text beside it, at any font scale. */
export function LineIcon(props: LineIconProps): ReactNode {
  const height = typography.bodySmall.lineHeight * useTextScale();
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});
