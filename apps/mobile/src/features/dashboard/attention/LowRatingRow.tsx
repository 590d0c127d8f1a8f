import type { AttentionItem } from "@tidyshift/domain/schemas/dashboard";
import MessageSquareWarningIcon from "lucide-react-native/icons/message-square-warning";
import StarIcon from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/routes";
import { IconTile } from "../../../ui/IconTile";
import { StatusChip } from "../../../ui/StatusChip";
import { AttentionRow } from "./AttentionRow";
import { useFormatDayTime } from "./useFormatDayTime";

export function LowRatingRow({
  item: { shiftId, siteName, start, stars, comment },
}: {
  item: AttentionItem<"lowRatings">;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatDayTime = useFormatDayTime();

  return (
    <AttentionRow
      leading={<IconTile icon={MessageSquareWarningIcon} tone="warning" />}
      title={
        comment === ""
          ? t("dashboard.lowRating")
          : t("attendance.quote", { text: comment })
      }
      subtitle={`${siteName} · ${formatDayTime(start)}`}
      trailing={
        <StatusChip
          label={t("portal.rating.stars", { count: stars })}
          icon={StarIcon}
          tone="warning"
        />
      }
      onPress={() => navigation.navigate("ShiftOverview", { shiftId })}
    />
  );
}
