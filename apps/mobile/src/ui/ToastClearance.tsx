import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { NavigationContext, useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useRequiredContext } from "../useRequiredContext";

/** Keeps the toasts above `height` points from the window's bottom edge, until the returned function is called. */
export const ToastClearanceContext = createContext<
  ((height: number) => () => void) | null
>(null);

interface ToastClearanceProps {
  /** The distance from the parent's bottom edge to the tab bar, or else to the window's bottom edge. */
  bottom?: number;
}

/** Keeps the toasts above its parent view while the screen is focused. It has no effect outside a navigator. */
export function ToastClearance(props: ToastClearanceProps): ReactNode {
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return isInNavigator && <MeasuredClearance {...props} />;
}

function MeasuredClearance({ bottom = 0 }: ToastClearanceProps): ReactNode {
  const addClearance = useRequiredContext(
    ToastClearanceContext,
    "ToastProvider",
  );
  const tabBarHeight = useContext(TabBarLayoutContext)?.height ?? 0;
  const [parentHeight, setParentHeight] = useState(0);
  const height = tabBarHeight + bottom + parentHeight;

  useFocusEffect(
    useCallback(() => addClearance(height), [addClearance, height]),
  );
  return (
    <View
      style={styles.overlay}
      onLayout={({ nativeEvent }) => setParentHeight(nativeEvent.layout.height)}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
