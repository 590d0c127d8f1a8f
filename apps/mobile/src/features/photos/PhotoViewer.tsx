import { StatusBar } from "expo-status-bar";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/IconButton";
import { ModalLayer } from "../../ui/ModalLayer";
import { NavBar } from "../../ui/NavBar";
import { darkColors, spacing } from "../../ui/tokens";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  photoIds,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photoId = photoIds[index];

  function moveBy(step: number): void {
    setIndex((index + step + photoIds.length) % photoIds.length);
  }

  return (
    <ModalLayer onRequestClose={onClose}>
      <View
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <StatusBar style="light" />
        <NavBar
          title={t("photos.photoNumber", {
            number: index + 1,
            total: photoIds.length,
          })}
          isModal
          color="onBrand"
          onBack={onClose}
        />
        {photoId !== undefined && (
          <ZoomablePhoto key={photoId} photoId={photoId} onSwipe={moveBy} />
        )}
        {photoIds.length > 1 && (
          <View style={styles.controls}>
            <IconButton
              icon={ChevronLeftIcon}
              label={t("photos.previous")}
              color="onBrand"
              onPress={() => moveBy(-1)}
            />
            <IconButton
              icon={ChevronRightIcon}
              label={t("photos.next")}
              color="onBrand"
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  controls: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xxxl,
    padding: spacing.sm,
  },
});
