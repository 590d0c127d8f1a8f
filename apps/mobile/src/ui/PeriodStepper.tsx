import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { pressedStyle } from "./motion";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE } from "./tokens";

interface PeriodStepperProps {
  /** The current day, week or month. */
  label: string;
  onStep: (step: -1 | 1) => void;
  /** Makes the label open a date picker. */
  onPressLabel?: () => void;
}

export function PeriodStepper({
  label,
  onStep,
  onPressLabel,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const labelText = (
    <Text variant="headline" align="center" aria-live="polite">
      {label}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t("period.previous")}
        onPress={() => onStep(-1)}
      />
      {onPressLabel ? (
        <Pressable
          role="button"
          accessibilityHint={t("period.jumpToDate")}
          onPress={onPressLabel}
          style={({ pressed }) => [styles.label, pressed && pressedStyle]}
        >
          {labelText}
        </Pressable>
      ) : (
        labelText
      )}
      <IconButton
        icon={ChevronRightIcon}
        label={t("period.next")}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "space-between",
  },
  label: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
