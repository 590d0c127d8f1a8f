import { StatusBar } from "expo-status-bar";
import CameraIcon from "lucide-react-native/icons/camera";
import SettingsIcon from "lucide-react-native/icons/settings";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsInForeground } from "../../api/device-state";
import type { PermissionState } from "../../ports/permission-state";
import { usePorts } from "../../ports/ports";
import { EmptyState } from "../../ui/EmptyState";
import { ModalLayer } from "../../ui/ModalLayer";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { CaptureView } from "./CaptureView";

interface CameraLayerProps {
  /** Receives the id under which the photo is in `cachedPhotos`. */
  onPhoto: (photoId: string) => void;
  onClose: () => void;
}

/** Takes one photo. It asks for the camera permission, and explains what to do if that is refused. */
export function CameraLayer({ onPhoto, onClose }: CameraLayerProps): ReactNode {
  const { camera } = usePorts();
  const isInForeground = useIsInForeground();
  const [access, setAccess] = useState<PermissionState>();

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isInForeground) {
      void camera
        .getAccess()
        .then((state) =>
          state === "undetermined" ? camera.requestAccess() : state,
        )
        .then(setAccess);
    }
  }, [camera, isInForeground]);

  function acceptPhoto(photoId: string): void {
    onClose();
    onPhoto(photoId);
  }

  return (
    <ModalLayer onRequestClose={onClose}>
      {access === "denied" || access === "blocked" ? (
        <CameraDeniedView
          canAskAgain={access === "denied"}
          onRequest={() => void camera.requestAccess().then(setAccess)}
          onClose={onClose}
        />
      ) : (
        <CaptureView
          isCameraAllowed={access === "granted"}
          onPhoto={acceptPhoto}
          onClose={onClose}
        />
      )}
    </ModalLayer>
  );
}

function CameraDeniedView({
  canAskAgain,
  onRequest,
  onClose,
}: {
  canAskAgain: boolean;
  onRequest: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = usePorts();
  const action = canAskAgain
    ? { label: t("camera.allow"), icon: CameraIcon, onPress: onRequest }
    : {
        label: t("location.openSettings"),
        icon: SettingsIcon,
        onPress: () => void links.openSettings(),
      };
  return (
    <Screen>
      <StatusBar style="auto" />
      <NavBar isModal onBack={onClose} />
      <ScreenBody>
        <EmptyState
          illustration="cameraDenied"
          title={t("camera.deniedTitle")}
          message={t(
            canAskAgain ? "camera.deniedMessage" : "camera.blockedMessage",
          )}
          action={action}
        />
      </ScreenBody>
    </Screen>
  );
}
