import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "./ToastHost";

interface ModalLayerProps {
  /** Called for Android's back button. */
  onRequestClose: () => void;
  animationType?: "none" | "slide" | "fade";
  children: ReactNode;
}

/** A layer above the whole app. On Android it is a separate window, so it needs its own gesture root and toasts. */
export function ModalLayer({
  onRequestClose,
  animationType = "none",
  children,
}: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <BottomTabBarHeightContext value={undefined}>
          {children}
        </BottomTabBarHeightContext>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
