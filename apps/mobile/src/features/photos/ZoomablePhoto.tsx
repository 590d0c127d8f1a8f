import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { timings } from "../../ui/motion";
import { spacing } from "../../ui/tokens";
import { Photo } from "./Photo";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap zooms. Dragging pans a zoomed photo and otherwise swipes to the next or previous one. */
export function ZoomablePhoto({
  photoId,
  onSwipe,
}: {
  photoId: string;
  onSwipe: (step: number) => void;
}): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function resetZoom(newScale: number): void {
    scale.set(withTiming(newScale, timings.toggle));
    offsetX.set(withTiming(0, timings.toggle));
    offsetY.set(withTiming(0, timings.toggle));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      scale.set((current) =>
        Math.min(MAX_SCALE, Math.max(1, current * scaleChange)),
      ),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onEnd(() => resetZoom(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set((current) => current + changeX);
      offsetY.set((current) => (scale.get() > 1 ? current + changeY : 0));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() > 1) {
        return;
      }
      resetZoom(1);
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, zoomStyle]}>
          <Photo
            photoId={photoId}
            size="full"
            contentFit="contain"
            style={styles.frame}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
});
