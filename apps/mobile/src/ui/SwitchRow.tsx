import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { timings } from "./motion";
import { PressableRow } from "./PressableRow";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";
import { useSelectionHaptic } from "./useSelectionHaptic";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles. With a description, the title is bold and the icon sits on a tile. */
export function SwitchRow({
  title,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(() => onChange(!value));
  const hasDescription = description !== undefined;
  return (
    <PressableRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={handlePress}
      style={[styles.row, hasDescription && styles.describedRow]}
    >
      <View style={styles.titleLine}>
        {icon &&
          (hasDescription ? <IconTile icon={icon} /> : <Icon icon={icon} />)}
        <Text
          variant={hasDescription ? "headline" : "body"}
          style={styles.title}
        >
          {title}
        </Text>
        <SwitchTrack isOn={value} />
      </View>
      {hasDescription && (
        <Text
          variant="bodySmall"
          color="textSecondary"
          style={icon && styles.indented}
        >
          {description}
        </Text>
      )}
    </PressableRow>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.toggle) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isOn && (
          <Icon icon={CheckIcon} size={14} color="primary" strokeWidth={3} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "column",
    alignItems: "stretch",
    justifyContent: "center",
    gap: spacing.xs,
  },
  describedRow: { paddingVertical: spacing.md },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  indented: { marginLeft: 40 + spacing.md },
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderRadius: radii.lg,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
