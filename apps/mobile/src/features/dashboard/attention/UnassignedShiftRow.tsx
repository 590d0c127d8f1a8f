import type { ShiftReference } from "@tidyshift/domain/schemas/schedule";
import UserSearchIcon from "lucide-react-native/icons/user-search";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/routes";
import { IconTile } from "../../../ui/IconTile";
import { StatusChip } from "../../../ui/StatusChip";
import { AttentionRow } from "./AttentionRow";
import { useFormatDayTime } from "./useFormatDayTime";

export function UnassignedShiftRow({
  item: { shiftId, siteName, start },
}: {
  item: ShiftReference;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatDayTime = useFormatDayTime();

  return (
    <AttentionRow
      leading={<IconTile icon={UserSearchIcon} tone="warning" />}
      title={siteName}
      subtitle={formatDayTime(start)}
      trailing={
        <StatusChip
          label={t("shifts.unassigned")}
          icon={UserXIcon}
          tone="warning"
        />
      }
      onPress={() => navigation.navigate("FindCover", { shiftId })}
    />
  );
}
