import type { AttentionItem } from "@tidyshift/domain/schemas/dashboard";
import RepeatIcon from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { IconTile } from "../../../ui/IconTile";
import { Text } from "../../../ui/Text";
import { useDisclosure } from "../../../ui/useDisclosure";
import { AttentionRow } from "./AttentionRow";
import { ExtendSeriesSheet } from "./ExtendSeriesSheet";

export function EndingSeriesRow({
  item: { shiftId, siteName, start, end, untilDate },
}: {
  item: AttentionItem<"endingSeries">;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, formatTimeRange } = useFormatters();
  const extendSheet = useDisclosure();
  const description = `${siteName} · ${formatTimeRange(start, end)}`;

  return (
    <>
      <AttentionRow
        leading={<IconTile icon={RepeatIcon} tone="neutral" />}
        title={t("dashboard.seriesEnds", {
          date: formatLocalDate(untilDate, "dayMonth"),
        })}
        subtitle={description}
        trailing={
          <Text variant="label" color="primary">
            {t("dashboard.extend")}
          </Text>
        }
        onPress={extendSheet.open}
      />
      {extendSheet.isOpen && (
        <ExtendSeriesSheet
          shiftId={shiftId}
          description={description}
          untilDate={untilDate}
          onClose={extendSheet.close}
        />
      )}
    </>
  );
}
