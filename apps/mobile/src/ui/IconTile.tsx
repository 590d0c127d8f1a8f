import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { useColors } from "./theme";
import { radii, tones, type Tone } from "./tokens";

export function IconTile({
  icon,
  tone = "success",
  size = 40,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: colors[tones[tone].fill],
        },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={tones[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
