import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "./theme";

/** With `isEdgeToEdge`, the first child extends under the status bar and applies the top inset itself. */
export function Screen({
  isEdgeToEdge = false,
  children,
}: {
  isEdgeToEdge?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
