import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState, type ReactNode } from "react";
import { Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { ScrollIntoViewContext } from "./ScrollIntoView";
import { ToastHost } from "./ToastHost";

interface ModalLayerProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** True from when the caller's screen loses the focus until it regains it. Always false outside a screen. */
function useHasScreenLostFocus(): boolean {
  const navigation = useContext(NavigationContext);
  const [hasLostFocus, setHasLostFocus] = useState(false);
  useEffect(
    () => navigation?.addListener("blur", () => setHasLostFocus(true)),
    [navigation],
  );
  useEffect(
    () => navigation?.addListener("focus", () => setHasLostFocus(false)),
    [navigation],
  );
  return hasLostFocus;
}

/**
 * A layer above the whole app. It lies outside the app's native view tree, so it has its own gesture root and toasts.
 * On iOS it also covers system dialogs: close it before opening the share sheet or a picker.
 */
export function ModalLayer({
  onRequestClose,
  children,
}: ModalLayerProps): ReactNode {
  // The layer would cover a screen that opens meanwhile, as after a tap on a notification.
  const isHidden = useHasScreenLostFocus();
  const content = (
    <GestureHandlerRootView
      // iOS would flatten this view away, together with its escape handler.
      collapsable={false}
      style={isHidden ? styles.hidden : styles.root}
      onAccessibilityEscape={onRequestClose}
    >
      {/* The tab bar and the scroll view of the screen behind do not apply to this layer. */}
      <TabBarLayoutContext value={undefined}>
        <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
      </TabBarLayoutContext>
      <ToastHost />
    </GestureHandlerRootView>
  );

  // An iOS Modal is a view controller: if it closes together with one on top of it, only the top one is dismissed.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  hidden: { display: "none" },
});
