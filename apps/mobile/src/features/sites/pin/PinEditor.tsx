import LocateFixedIcon from "lucide-react-native/icons/locate-fixed";
import LocateOffIcon from "lucide-react-native/icons/locate-off";
import Maximize2Icon from "lucide-react-native/icons/maximize-2";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePorts } from "../../../ports/ports";
import { Banner } from "../../../ui/Banner";
import { IconButton } from "../../../ui/IconButton";
import { createThemedStyles } from "../../../ui/theme";
import { MIN_TOUCH_SIZE, spacing } from "../../../ui/tokens";
import type { SiteForm } from "../site-form-schema";
import { MapHint, type MapHintKind } from "./MapHint";
import { RadiusField } from "./RadiusField";
import type { PinControls } from "./usePinControls";

const INLINE_MAP_HEIGHT = 184;
const MAP_INSETS = { top: 40, bottom: 0 };

export interface PinEditorProps {
  form: SiteForm;
  controls: PinControls;
}

/** The map with the pin and the geofence. Without `onExpand`, it fills its parent. */
export function PinEditor({
  form,
  controls,
  onExpand,
}: PinEditorProps & { onExpand?: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SiteMap, links } = usePorts();
  const [pin, geofenceMeters] = useWatch({
    control: form.control,
    name: ["pin", "geofenceMeters"],
  });
  const { isLocating, failure, requestPosition } = controls.positionRequest;

  function getHintKind(): MapHintKind {
    if (isLocating) {
      return "locating";
    }
    if (controls.isLookingUp) {
      return "lookingUp";
    }
    return pin ? "drag" : "tap";
  }

  return (
    <>
      <View style={[styles.map, onExpand ? styles.inlineMap : styles.largeMap]}>
        <SiteMap
          pin={pin}
          geofenceMeters={geofenceMeters}
          insets={MAP_INSETS}
          onMovePin={controls.placePin}
        />
        <View style={styles.hint}>
          <MapHint kind={getHintKind()} />
        </View>
        <View style={styles.buttons}>
          {onExpand && (
            <IconButton
              icon={Maximize2Icon}
              label={t("sites.map.expand")}
              variant="floating"
              onPress={onExpand}
            />
          )}
          <IconButton
            icon={LocateFixedIcon}
            label={t("sites.map.useMyPosition")}
            variant="floating"
            color="primary"
            onPress={requestPosition}
          />
        </View>
      </View>
      {failure !== null && (
        <View style={styles.failure}>
          <Banner
            tone="warning"
            icon={LocateOffIcon}
            title={t("sites.position.title")}
            message={t(`sites.position.${failure}`)}
            action={
              failure === "denied" || failure === "approximate"
                ? {
                    label: t("location.openSettings"),
                    onPress: () => void links.openSettings(),
                  }
                : { label: t("common.retry"), onPress: requestPosition }
            }
          />
        </View>
      )}
      <RadiusField
        value={geofenceMeters}
        onChange={(meters) =>
          form.setValue("geofenceMeters", meters, { shouldDirty: true })
        }
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { backgroundColor: colors.surfaceMuted },
  inlineMap: { height: INLINE_MAP_HEIGHT },
  largeMap: { flex: 1 },
  hint: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    right: MIN_TOUCH_SIZE + spacing.lg,
    flexDirection: "row",
    pointerEvents: "none",
  },
  buttons: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
  failure: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
}));
