import { sumBreakSeconds } from "@tidyshift/domain/rules/breaks";
import { formatDuration } from "@tidyshift/locales/formatters";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import PlayIcon from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import { usePorts } from "../../ports/ports";
import { ListRow } from "../../ui/ListRow";
import { useExclusiveAction } from "../../ui/useExclusiveAction";
import {
  findRunningBreak,
  type RunningShift,
} from "../my-schedule/own-schedule";

/** Starts a break, or ends the running one. */
export function BreakRow({ shift, timeEntry }: RunningShift): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const { formatTime } = useFormatters();
  const queueEvent = useQueueEvent(shift);
  const runningBreak = findRunningBreak(timeEntry);
  const breakSeconds = sumBreakSeconds(timeEntry);

  const toggleBreak = useExclusiveAction(async () => {
    const timeEntryId = timeEntry.id;
    haptics.play("selection");
    await queueEvent(
      runningBreak
        ? { type: "breakEnd", timeEntryId, breakId: runningBreak.id }
        : { type: "breakStart", timeEntryId },
    );
  });

  if (runningBreak) {
    return (
      <ListRow
        icon={PlayIcon}
        iconColor="warning"
        title={t("myShift.endBreak")}
        value={t("myShift.breakSince", {
          time: formatTime(runningBreak.startAt),
        })}
        variant="action"
        onPress={toggleBreak.run}
      />
    );
  }
  return (
    <ListRow
      icon={CoffeeIcon}
      iconColor="primary"
      title={t("myShift.startBreak")}
      value={
        breakSeconds > 0
          ? t("myShift.breakTotal", { duration: formatDuration(breakSeconds) })
          : undefined
      }
      variant="action"
      onPress={toggleBreak.run}
    />
  );
}
