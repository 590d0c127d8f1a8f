import type { AttentionItem } from "@tidyshift/domain/schemas/dashboard";
import type { ReactNode } from "react";
import { useStackNavigation } from "../../../navigation/routes";
import { Avatar } from "../../../ui/Avatar";
import { TimeEntryFlagChips } from "../../attendance/TimeEntryFlagChips";
import { AttentionRow } from "./AttentionRow";
import { useFormatDayTime } from "./useFormatDayTime";

export function EntryToReviewRow({
  item,
}: {
  item: AttentionItem<"entriesToReview">;
}): ReactNode {
  const navigation = useStackNavigation();
  const formatDayTime = useFormatDayTime();

  return (
    <AttentionRow
      leading={<Avatar name={item.memberName} />}
      title={item.memberName}
      subtitle={`${item.siteName} · ${formatDayTime(item.clockInAt)}`}
      trailing={<TimeEntryFlagChips entry={item} />}
      onPress={() =>
        navigation.navigate("TimeEntryDetail", { timeEntryId: item.id })
      }
    />
  );
}
