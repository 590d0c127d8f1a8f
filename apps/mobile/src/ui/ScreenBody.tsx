import { useRef, type ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { ScrollIntoViewContext } from "./ScrollIntoView";
import { spacing } from "./tokens";
import { useBottomInset } from "./useBottomInset";
import {
  useRefreshControl,
  type RefreshControlElement,
} from "./useRefreshControl";
import { useScrollIntoView } from "./useScrollIntoView";

// A StickyFooter rides on the keyboard, so a focused field and its error must clear both.
const KEYBOARD_CLEARANCE = 128;

interface ScreenBodyProps {
  isRefreshable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a screen. It keeps the focused field above the keyboard. */
export function ScreenBody({
  isRefreshable = false,
  ...props
}: ScreenBodyProps): ReactNode {
  return isRefreshable ? (
    <RefreshableBody {...props} />
  ) : (
    <ScrollingBody {...props} />
  );
}

function RefreshableBody(props: ScreenBodyProps): ReactNode {
  return <ScrollingBody {...props} refreshControl={useRefreshControl()} />;
}

function ScrollingBody({
  refreshControl,
  contentStyle,
  children,
}: ScreenBodyProps & { refreshControl?: RefreshControlElement }): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { scrollIntoView, scrollProps } = useScrollIntoView(scrollRef, {
    isCoveredByKeyboard: true,
  });
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      <ScrollIntoViewContext value={scrollIntoView}>
        {children}
      </ScrollIntoViewContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
