import type { LucideIcon } from "lucide-react-native";
import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineIcon } from "./LineIcon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { useColors } from "./theme";
import { radii, spacing, tones, type Tone } from "./tokens";

interface BannerProps {
  tone: Extract<Tone, "neutral" | "success" | "warning" | "danger">;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <LineIcon icon={icon} color={content} />
      <View style={styles.content}>
        <Text variant="label" color={content}>
          {title}
        </Text>
        {message !== undefined && <Text variant="bodySmall">{message}</Text>}
        {action && (
          <View style={styles.action}>
            <TextLink
              {...action}
              color={tone === "neutral" ? "primary" : content}
              icon={ArrowRightIcon}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  content: { flex: 1, gap: 2 },
  action: { marginTop: spacing.md },
});
