import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { getDamageTitle } from "@tidyshift/domain/rules/damage-title";
import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { PortalDamageReport } from "@tidyshift/domain/schemas/portal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import { DetailLine } from "../../ui/DetailLine";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { DamageStatusChip } from "./DamageStatusChip";
import { formatCoordinates } from "./format-coordinates";
import { SeverityChip } from "./SeverityChip";

interface DamageReportRowProps {
  /** The fields that both a client and a manager receive. */
  report: PortalDamageReport;
  onPress: () => void;
}

/** A row for a group with the inset "thumbnail". */
export function DamageReportRow({
  report,
  onPress,
}: DamageReportRowProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const day = formatDay(toLocalDate(report.occurredAt, timezone));
  const position = toCoordinates(report);

  return (
    <PressableRow style={styles.row} onPress={onPress}>
      <View style={styles.thumbnail}>
        <SiteThumbnail photoId={report.photoIds[0]} />
      </View>
      <View style={styles.content}>
        <Text variant="headline" numberOfLines={2}>
          {getDamageTitle(report.description)}
        </Text>
        <DetailLine
          parts={[report.site.name, `${day}, ${formatTime(report.occurredAt)}`]}
        />
        <Text
          variant="caption"
          color="textSecondary"
          isTabular
          style={styles.position}
        >
          {position
            ? `${t("damage.gps")} ${formatCoordinates(position)}`
            : t("attendance.flags.no_location")}
        </Text>
        <View style={styles.chips}>
          <DamageStatusChip status={report.status} />
          <SeverityChip severity={report.severity} />
        </View>
      </View>
      <Chevron />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  thumbnail: { alignSelf: "flex-start" },
  content: { flex: 1 },
  position: { marginTop: 2 },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
