import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { Photo } from "../photos/Photo";
import { PhotoViewer } from "../photos/PhotoViewer";

const PHOTO_HEIGHT = 200;

/** Wide photos that page sideways. Tapping one opens the full-screen viewer. */
export function PhotoPager({ photoIds }: { photoIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const total = photoIds.length;

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(
            Math.round(nativeEvent.contentOffset.x / Math.max(1, pageWidth)),
          )
        }
      >
        {photoIds.map((photoId, index) => (
          <Pressable
            key={photoId}
            role="button"
            aria-label={t("photos.photoNumber", { number: index + 1, total })}
            onPress={() => setViewedIndex(index)}
            style={({ pressed }) => pressed && pressedStyle}
          >
            <Photo
              photoId={photoId}
              size="full"
              style={{ width: pageWidth, height: PHOTO_HEIGHT }}
            />
          </Pressable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="captionStrong" color="onInverse" isTabular>
            {t("damage.photoCounter", { number: pageIndex + 1, total })}
          </Text>
        </View>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: {
    height: PHOTO_HEIGHT,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
    overflow: "hidden",
  },
  counter: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
    pointerEvents: "none",
  },
}));
