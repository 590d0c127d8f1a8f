import PlayIcon from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { useExclusiveAction } from "../../ui/useExclusiveAction";
import {
  findRunningBreak,
  type RunningShift,
} from "../my-schedule/own-schedule";
import { ClockOutButton } from "./ClockOutButton";

type RunningShiftButtonProps = RunningShift & { isOnBrand?: boolean };

/** The main action of a running shift: End break during a break, otherwise Clock out. */
export function RunningShiftButton({
  shift,
  timeEntry,
  isOnBrand = false,
}: RunningShiftButtonProps): ReactNode {
  const runningBreak = findRunningBreak(timeEntry);
  return runningBreak ? (
    <EndBreakButton
      shift={shift}
      timeEntry={timeEntry}
      breakId={runningBreak.id}
      variant={isOnBrand ? "accent" : "primary"}
    />
  ) : (
    <ClockOutButton
      shift={shift}
      timeEntry={timeEntry}
      variant={isOnBrand ? "accent" : "inverse"}
    />
  );
}

function EndBreakButton({
  shift,
  timeEntry,
  breakId,
  variant,
}: RunningShift & {
  breakId: string;
  variant: "primary" | "accent";
}): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const queueEvent = useQueueEvent(shift);

  const endBreak = useExclusiveAction(async () => {
    haptics.play("selection");
    await queueEvent({ type: "breakEnd", timeEntryId: timeEntry.id, breakId });
  });

  return (
    <Button
      label={t("myShift.endBreak")}
      icon={PlayIcon}
      isIconFilled
      variant={variant}
      size="large"
      onPress={endBreak.run}
    />
  );
}
