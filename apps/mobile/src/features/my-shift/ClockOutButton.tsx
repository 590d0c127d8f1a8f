import SquareIcon from "lucide-react-native/icons/square";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { useExclusiveAction } from "../../ui/useExclusiveAction";
import { useDeviceLocation } from "../location/DeviceLocationProvider";
import type { RunningShift } from "../my-schedule/own-schedule";
import { readFinishDraft, removeFinishDraft } from "./finish-draft";

// This button replaces Clock in or End break, so the second half of a double tap would land on it.
const DOUBLE_TAP_GUARD_MILLISECONDS = 1000;

export function ClockOutButton({
  shift,
  timeEntry,
  variant,
}: RunningShift & { variant: "inverse" | "accent" }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock, haptics, storage } = usePorts();
  const { getPosition } = useDeviceLocation();
  const queueEvent = useQueueEvent(shift);
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsGuarded(false),
      DOUBLE_TAP_GUARD_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, []);

  const clockOut = useExclusiveAction(async () => {
    const tappedAt = clock.now();
    const position = await getPosition();
    const finishNote = readFinishDraft(storage, timeEntry.id).note;
    if (
      await queueEvent(
        {
          type: "clockOut",
          timeEntryId: timeEntry.id,
          position,
          finishNote,
        },
        tappedAt,
      )
    ) {
      haptics.play("success");
      navigation.navigate("ShiftFinished", { shiftId: shift.id });
      removeFinishDraft(storage, timeEntry.id);
    }
  });

  return (
    <Button
      label={t("myShift.clockOut")}
      icon={SquareIcon}
      isIconFilled
      variant={variant}
      size="large"
      isLoading={clockOut.isRunning}
      isInputIgnored={isGuarded}
      onPress={clockOut.run}
    />
  );
}
