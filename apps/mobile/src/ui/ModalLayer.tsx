import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { ToastHost } from "./ToastHost";

interface ModalLayerProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A layer above the whole app. It lies outside the app's native view tree, so it has its own gesture root and toasts.
 * On iOS it also covers system dialogs: close it before opening the share sheet or a picker.
 */
export function ModalLayer({
  onRequestClose,
  children,
}: ModalLayerProps): ReactNode {
  const content = (
    <GestureHandlerRootView
      style={styles.root}
      onAccessibilityEscape={onRequestClose}
    >
      <TabBarLayoutContext value={undefined}>{children}</TabBarLayoutContext>
      <ToastHost />
    </GestureHandlerRootView>
  );

  // An iOS Modal is a view controller: if it closes together with one on top of it, only the top one is dismissed.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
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
});
