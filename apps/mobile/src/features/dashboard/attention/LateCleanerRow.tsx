import { LATE_AFTER_SECONDS } from "@tidyshift/domain/rules/clock-in-window";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { AssigneeItem } from "@tidyshift/domain/schemas/dashboard";
import { formatDuration } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../../auth/membership-context";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { useStackNavigation } from "../../../navigation/routes";
import { Avatar } from "../../../ui/Avatar";
import { CLOCK_UPDATE_SECONDS, useNow } from "../../../ui/useNow";
import { ShiftStatusChip } from "../../shifts/ShiftStatusChip";
import { AttentionRow } from "./AttentionRow";
import { LateCleanerActions } from "./LateCleanerActions";

export function LateCleanerRow({ item }: { item: AssigneeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { memberId } = useMembership();
  const { formatTimeRange } = useFormatters();
  const now = useNow(CLOCK_UPDATE_SECONDS);
  const { shiftId, siteName, start, end, cleaner } = item;
  const isMissed = cleaner.state === "missed";
  // The server has found the cleaner late, so a shorter delay means that the phone's clock is behind.
  const delaySeconds = Math.max(
    LATE_AFTER_SECONDS,
    getSecondsBetween(start, now),
  );
  const timeText = isMissed
    ? formatTimeRange(start, end)
    : t("dashboard.dueAgo", { duration: formatDuration(delaySeconds) });

  return (
    <AttentionRow
      leading={<Avatar name={cleaner.name} />}
      title={
        cleaner.id === memberId
          ? t("dashboard.selfNotClockedIn")
          : t("dashboard.notClockedIn", { name: cleaner.firstName })
      }
      subtitle={`${siteName} · ${timeText}`}
      trailing={<ShiftStatusChip status={isMissed ? "missed" : "late"} />}
      onPress={() => navigation.navigate("ShiftOverview", { shiftId })}
      actions={<LateCleanerActions item={item} />}
    />
  );
}
