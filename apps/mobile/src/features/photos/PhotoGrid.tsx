import type { LucideIcon } from "lucide-react-native";
import XIcon from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/tokens";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

const COLUMN_COUNT = 3;

interface PhotoGridProps {
  photoIds: string[];
  /** Gives each photo a remove button. */
  onRemove?: (photoId: string) => void;
  /** Adds a tile after the photos. */
  addAction?: { label: string; icon: LucideIcon; onPress: () => void };
}

/** Square photos, three in a row. Tapping one opens the full-screen viewer. */
export function PhotoGrid({
  photoIds,
  onRemove,
  addAction,
}: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View style={styles.grid}>
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={styles.cell}>
          <Pressable
            role="button"
            aria-label={t("photos.photoNumber", {
              number: index + 1,
              total: photoIds.length,
            })}
            onPress={() => setViewedIndex(index)}
            style={({ pressed }) => pressed && pressedStyle}
          >
            <Photo photoId={photoId} style={styles.tile} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t("photos.remove", { number: index + 1 })}
              onPress={() => onRemove(photoId)}
              style={({ pressed }) => [
                styles.removeButton,
                pressed && pressedStyle,
              ]}
            >
              <View style={styles.removeBadge}>
                <Icon icon={XIcon} size={16} color="onInverse" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {addAction && (
        <View style={styles.cell}>
          <Pressable
            role="button"
            onPress={() => addAction.onPress()}
            style={({ pressed }) => [
              styles.tile,
              styles.addTile,
              pressed && pressedStyle,
            ]}
          >
            <Icon icon={addAction.icon} size={28} color="primary" />
            <Text
              variant="label"
              color="primary"
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {addAction.label}
            </Text>
          </Pressable>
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
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  // Rounded down, so that three cells never exceed the row.
  cell: {
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    padding: spacing.xs,
  },
  tile: { aspectRatio: 1, borderRadius: radii.md },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.primarySubtle,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  removeBadge: {
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
  },
}));
