import { useCallback, useRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

// The part of the free height that lies above the element after scrolling, where its field is.
const TARGET_POSITION_FRACTION = 0.75;

interface ScrollIntoViewControls {
  /** The value for ScrollIntoViewContext. */
  scrollIntoView: (element: View) => void;
  /** To spread on the scroll view. */
  scrollProps: ScrollViewProps;
}

/** If several elements request it in one frame, only the first, which is the topmost, is scrolled to. */
export function useScrollIntoView(
  scrollRef: RefObject<ScrollView | null>,
  { isCoveredByKeyboard }: { isCoveredByKeyboard: boolean },
): ScrollIntoViewControls {
  const isMotionReduced = useReducedMotion();
  const scrollOffsetRef = useRef(0);
  const isScheduledRef = useRef(false);

  const scrollIntoView = useCallback(
    (element: View) => {
      function scrollIfHidden(
        viewportTop: number,
        viewportHeight: number,
      ): void {
        const visibleHeight =
          isCoveredByKeyboard && KeyboardController.isVisible()
            ? viewportHeight - KeyboardController.state().height
            : viewportHeight;
        element.measureInWindow((_left, elementTop, _width, height) => {
          const top = elementTop - viewportTop;
          if (top >= 0 && top + height <= visibleHeight) {
            return;
          }
          const targetTop =
            Math.max(0, visibleHeight - height) * TARGET_POSITION_FRACTION;
          scrollRef.current?.scrollTo({
            y: Math.max(0, scrollOffsetRef.current + top - targetTop),
            animated: !isMotionReduced,
          });
        });
      }

      if (isScheduledRef.current) {
        return;
      }
      isScheduledRef.current = true;
      requestAnimationFrame(() => {
        isScheduledRef.current = false;
        scrollRef.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_left, top, _width, height) =>
            scrollIfHidden(top, height),
          );
      });
    },
    [scrollRef, isCoveredByKeyboard, isMotionReduced],
  );

  return {
    scrollIntoView,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
  };
}
