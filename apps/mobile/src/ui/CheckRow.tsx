import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { PressableRow } from "./PressableRow";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii } from "./tokens";
import { useSelectionHaptic } from "./useSelectionHaptic";

interface CheckRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** "radio" for one choice among several; "checkbox" for any number. */
  role: "radio" | "checkbox";
  isChecked: boolean;
  onPress: () => void;
}

/** A choice in a picker. The whole row toggles. */
export function CheckRow({
  title,
  subtitle,
  leading,
  role,
  isChecked,
  onPress,
}: CheckRowProps): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);
  return (
    <PressableRow role={role} aria-checked={isChecked} onPress={handlePress}>
      {leading}
      <View style={styles.titles}>
        <Text
          variant={isChecked || subtitle !== undefined ? "headline" : "body"}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {(isChecked || role === "checkbox") && (
        <CheckMark isChecked={isChecked} />
      )}
    </PressableRow>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && (
        <Icon icon={CheckIcon} size={16} color="onPrimary" strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titles: { flex: 1 },
  mark: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.full,
  },
  checkedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
