import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { getClockInWindow } from "@tidyshift/domain/rules/clock-in-window";
import {
  evaluateGeofence,
  isOutsideFence,
} from "@tidyshift/domain/rules/geofence";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import LockIcon from "lucide-react-native/icons/lock";
import PlayIcon from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { useDeviceLocation } from "../location/DeviceLocationProvider";
import { canClockIn, listCountedEntries } from "../my-schedule/own-schedule";
import { useQueueClockIn } from "./useQueueClockIn";

const CLOCK_IN_FILTER = { mutationKey: ["clockIn"] };

interface ClockInButtonProps {
  shift: Shift;
  now: Date;
  variant: "primary" | "accent";
  /** Called after the clock-in, or when location access stands in its way. */
  onSettled?: () => void;
}

/** Runs one clock-in at a time for all buttons, because the user can reach another while one waits for a GPS fix. */
function useExclusiveClockIn(clockIn: () => Promise<void>): {
  run: () => void;
  isRunning: boolean;
} {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({ ...CLOCK_IN_FILTER, mutationFn: clockIn });

  return {
    run() {
      if (queryClient.isMutating(CLOCK_IN_FILTER) === 0) {
        mutate();
      }
    },
    isRunning: useIsMutating(CLOCK_IN_FILTER) > 0,
  };
}

export function ClockInButton({
  shift,
  now,
  variant,
  onSettled,
}: ClockInButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock, haptics } = usePorts();
  const { formatTime } = useFormatters();
  const deviceLocation = useDeviceLocation();
  const queueClockIn = useQueueClockIn(shift);

  const clockIn = useExclusiveClockIn(async () => {
    const access =
      deviceLocation.access === "granted"
        ? "granted"
        : await deviceLocation.requestAccess();
    if (access !== "granted") {
      onSettled?.();
      return;
    }

    const tappedAt = clock.now();
    const position = await deviceLocation.getPosition();
    if (isOutsideFence(evaluateGeofence(shift.site, position))) {
      haptics.play("warning");
      navigation.navigate("ClockInReason", { shiftId: shift.id, position });
    } else if (await queueClockIn({ position }, tappedAt)) {
      haptics.play("success");
      onSettled?.();
    }
  });

  if (!canClockIn(shift, now)) {
    return (
      <Button
        label={t("myShift.clockInFrom", {
          time: formatTime(getClockInWindow(shift).opensAt),
        })}
        icon={LockIcon}
        variant={variant}
        isDisabled
        onPress={clockIn.run}
      />
    );
  }
  const label = t(
    listCountedEntries(shift).length > 0
      ? "myShift.clockInAgain"
      : "myShift.clockIn",
  );
  return (
    <Button
      label={label}
      icon={PlayIcon}
      isIconFilled
      variant={variant}
      size="large"
      isLoading={clockIn.isRunning}
      onPress={clockIn.run}
    />
  );
}
