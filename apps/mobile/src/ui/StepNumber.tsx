import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii } from "./tokens";

export function StepNumber({
  number,
  isCurrent = false,
}: {
  number: number;
  isCurrent?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isCurrent && styles.current]}>
      <Text
        variant="label"
        color={isCurrent ? "primary" : "textSecondary"}
        maxFontSizeMultiplier={1.1}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  current: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
}));
