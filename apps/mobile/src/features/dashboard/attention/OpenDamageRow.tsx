import { getDamageTitle } from "@tidyshift/domain/rules/damage-title";
import type { AttentionItem } from "@tidyshift/domain/schemas/dashboard";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStackNavigation } from "../../../navigation/routes";
import { IconTile } from "../../../ui/IconTile";
import { radii } from "../../../ui/tokens";
import { DamageStatusChip } from "../../damage/DamageStatusChip";
import { Photo } from "../../photos/Photo";
import { ATTENTION_LEADING_SIZE, AttentionRow } from "./AttentionRow";
import { useFormatDayTime } from "./useFormatDayTime";

export function OpenDamageRow({
  item,
}: {
  item: AttentionItem<"openDamageReports">;
}): ReactNode {
  const navigation = useStackNavigation();
  const formatDayTime = useFormatDayTime();

  return (
    <AttentionRow
      leading={
        item.photoId === null ? (
          <IconTile icon={TriangleAlertIcon} tone="danger" />
        ) : (
          <Photo photoId={item.photoId} style={styles.photo} />
        )
      }
      title={getDamageTitle(item.description)}
      subtitle={`${item.siteName} · ${formatDayTime(item.occurredAt)}`}
      trailing={<DamageStatusChip status="open" />}
      onPress={() =>
        navigation.navigate("DamageReportDetail", { damageReportId: item.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: ATTENTION_LEADING_SIZE,
    height: ATTENTION_LEADING_SIZE,
    borderRadius: radii.md,
  },
});
