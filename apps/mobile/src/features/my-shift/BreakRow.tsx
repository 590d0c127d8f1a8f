import { sumBreakSeconds } from "@tidyshift/domain/rules/breaks";
import { formatDuration } from "@tidyshift/locales/formatters";
import CoffeeIcon from "lucide-react-native/icons/coffee";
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

/** Starts a break, or says since when one is running. */
export function BreakRow({ shift, timeEntry }: RunningShift): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const { formatTime } = useFormatters();
  const queueEvent = useQueueEvent(shift);
  const runningBreak = findRunningBreak(timeEntry);
  const breakSeconds = sumBreakSeconds(timeEntry);

  const startBreak = useExclusiveAction(async () => {
    haptics.play("selection");
    await queueEvent({ type: "breakStart", timeEntryId: timeEntry.id });
  });

  if (runningBreak) {
    return (
      <ListRow
        icon={CoffeeIcon}
        iconColor="warning"
        title={t("myShift.onBreakSince", {
          time: formatTime(runningBreak.startAt),
        })}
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
      onPress={startBreak.run}
    />
  );
}
