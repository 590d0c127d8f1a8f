import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The bottom safe area, or 0 on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  return isAboveTabBar ? 0 : insets.bottom;
}
