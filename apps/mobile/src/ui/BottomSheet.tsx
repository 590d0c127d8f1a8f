import XIcon from "lucide-react-native/icons/x";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { timings } from "./motion";
import { ScrollIntoViewContext } from "./ScrollIntoView";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";
import { useScrollIntoView } from "./useScrollIntoView";

const DISMISS_DRAG_DISTANCE = 80;

export interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** If given, it is called instead of closing when the user dismisses the sheet. */
  onDismissAttempt?: () => void;
  /** "content" fits and scrolls the children. "full" fills the screen, for a child that is a list. */
  size?: "content" | "full";
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. To show a sheet on top of another, render it among that one's children. */
export function BottomSheet({
  title,
  onClose,
  onDismissAttempt,
  size = "content",
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));

  useEffect(() => offset.set(withTiming(0, timings.sheetEnter)), [offset]);

  function dismissSheet(): void {
    if (onDismissAttempt) {
      offset.set(withTiming(0, timings.sheetEnter));
      onDismissAttempt();
      return;
    }
    offset.set(withTiming(windowHeight, timings.sheetExit));
    setTimeout(onClose, timings.sheetExit.duration);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE
        ? dismissSheet()
        : offset.set(withTiming(0, timings.sheetEnter)),
    );

  return (
    <ModalLayer onRequestClose={dismissSheet}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          style={styles.fill}
          onPress={dismissSheet}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            size === "full" && styles.fill,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="title2" style={styles.fill}>
                  {title}
                </Text>
                <IconButton
                  icon={XIcon}
                  label={t("common.close")}
                  variant="muted"
                  onPress={dismissSheet}
                />
              </View>
            </View>
          </GestureDetector>
          {size === "full" ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <SheetBody>{children}</SheetBody>
          )}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { scrollIntoView, scrollProps } = useScrollIntoView(scrollRef, {
    isCoveredByKeyboard: false,
  });
  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <ScrollIntoViewContext value={scrollIntoView}>
        {children}
      </ScrollIntoViewContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
