import type { ShiftReference } from "@tidyshift/domain/schemas/schedule";
import UserSearchIcon from "lucide-react-native/icons/user-search";
import type { ReactNode } from "react";
import { useStackNavigation } from "../../../navigation/routes";
import { IconTile } from "../../../ui/IconTile";
import { StaffingStatusChip } from "../../shifts/StaffingStatusChip";
import { AttentionRow } from "./AttentionRow";
import { useFormatDayTime } from "./useFormatDayTime";

export function UnassignedShiftRow({
  item: { shiftId, siteName, start },
}: {
  item: ShiftReference;
}): ReactNode {
  const navigation = useStackNavigation();
  const formatDayTime = useFormatDayTime();

  return (
    <AttentionRow
      leading={<IconTile icon={UserSearchIcon} tone="warning" />}
      title={siteName}
      subtitle={formatDayTime(start)}
      trailing={<StaffingStatusChip status="unassigned" />}
      onPress={() => navigation.navigate("FindCover", { shiftId })}
    />
  );
}
