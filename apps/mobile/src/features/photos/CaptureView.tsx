import { StatusBar } from "expo-status-bar";
import ZapIcon from "lucide-react-native/icons/zap";
import ZapOffIcon from "lucide-react-native/icons/zap-off";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast } from "sonner-native";
import type { CameraHandle } from "../../ports/photos";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { NavBar } from "../../ui/NavBar";
import { Text } from "../../ui/Text";
import { darkColors, radii, spacing } from "../../ui/tokens";
import { Photo } from "./Photo";

interface CaptureViewProps {
  isCameraAllowed: boolean;
  onPhoto: (photoId: string) => void;
  onClose: () => void;
}

/** The viewfinder with its shutter, and then the photo with Retake and Use photo. */
export function CaptureView({
  isCameraAllowed,
  onPhoto,
  onClose,
}: CaptureViewProps): ReactNode {
  const { t } = useTranslation();
  const { camera, cachedPhotos, generateId, haptics } = usePorts();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<
    "starting" | "ready" | "capturing" | "failed"
  >("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photoId, setPhotoId] = useState<string | null>(null);
  const handleReady = useCallback(() => setStatus("ready"), []);

  async function capturePhoto(handle: CameraHandle): Promise<void> {
    setStatus("capturing");
    haptics.play("selection");
    try {
      const newPhotoId = generateId();
      cachedPhotos.write(newPhotoId, await handle.takePhoto());
      setPhotoId(newPhotoId);
    } catch {
      toast.error(t("camera.captureFailed"));
    }
    setStatus("ready");
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <NavBar
        isModal
        color="onBrand"
        onBack={onClose}
        action={
          photoId === null && (
            <IconButton
              icon={isTorchOn ? ZapIcon : ZapOffIcon}
              label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
              color={isTorchOn ? "warningFill" : "onBrand"}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      <View style={styles.viewfinder}>
        {isCameraAllowed && status !== "failed" && (
          <camera.Viewfinder
            ref={cameraRef}
            isTorchOn={isTorchOn && photoId === null}
            onReady={handleReady}
            onError={() => setStatus("failed")}
          />
        )}
        {status === "failed" && (
          <View style={styles.failure}>
            <Text color="onBrand" align="center">
              {t("camera.startFailed")}
            </Text>
            <Button
              label={t("common.retry")}
              variant="accent"
              onPress={() => setStatus("starting")}
            />
          </View>
        )}
        {photoId !== null && (
          <Photo
            photoId={photoId}
            size="full"
            contentFit="contain"
            style={styles.preview}
          />
        )}
      </View>
      <View style={styles.controls}>
        {photoId === null ? (
          <Pressable
            role="button"
            aria-label={t("camera.shutter")}
            disabled={status !== "ready"}
            onPress={() =>
              void (cameraRef.current && capturePhoto(cameraRef.current))
            }
            style={({ pressed }) => [
              styles.shutter,
              (pressed || status !== "ready") && styles.dimmed,
            ]}
          >
            <View style={styles.shutterCore} />
          </Pressable>
        ) : (
          <>
            <Button
              label={t("camera.retake")}
              variant="onBrand"
              style={styles.choice}
              onPress={() => setPhotoId(null)}
            />
            <Button
              label={t("camera.usePhoto")}
              variant="accent"
              style={styles.choice}
              onPress={() => onPhoto(photoId)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  viewfinder: { flex: 1, justifyContent: "center", overflow: "hidden" },
  preview: {
    position: "absolute",
    inset: 0,
    backgroundColor: darkColors.background,
  },
  failure: { gap: spacing.lg, padding: spacing.xxxl },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 112,
    paddingHorizontal: spacing.lg,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: darkColors.onBrand,
    borderRadius: radii.full,
  },
  shutterCore: {
    flex: 1,
    borderRadius: radii.full,
    backgroundColor: darkColors.onBrand,
  },
  dimmed: { opacity: 0.5 },
  choice: { flex: 1 },
});
