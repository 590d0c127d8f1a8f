import {
  getDamageBody,
  getDamageTitle,
} from "@tidyshift/domain/rules/damage-title";
import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { PortalDamageReport } from "@tidyshift/domain/schemas/portal";
import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { usePorts } from "../../ports/ports";
import { FieldRow, ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { SkeletonBlock, SkeletonForm } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { radii, spacing } from "../../ui/tokens";
import { DamageStatusChip } from "./DamageStatusChip";
import { formatCoordinates } from "./format-coordinates";
import { PhotoPager } from "./PhotoPager";
import { SeverityChip } from "./SeverityChip";

interface DamageReportViewProps {
  /** A client receives only the reporter's first name. */
  report: PortalDamageReport & { reporterName?: string };
}

/** The photos, text, facts and map of a report, as children of a ScreenBody. */
export function DamageReportView({ report }: DamageReportViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const body = getDamageBody(report.description);

  return (
    <>
      <PhotoPager photoIds={report.photoIds} />
      <View>
        <View style={styles.titleLine}>
          <Text role="heading" variant="title2">
            {getDamageTitle(report.description)}
          </Text>
          <DamageStatusChip status={report.status} />
        </View>
        {body !== "" && (
          <Text
            variant="bodySmall"
            color="textSecondary"
            selectable
            style={styles.body}
          >
            {body}
          </Text>
        )}
      </View>
      <ListGroup>
        <FieldRow label={t("damage.severityLabel")}>
          <SeverityChip severity={report.severity} />
        </FieldRow>
        <ValueRow
          label={t("damage.date")}
          value={capitalizeText(
            `${formatDate(report.occurredAt, "medium")}, ${formatTime(report.occurredAt)}`,
          )}
        />
        <ValueRow label={t("damage.site")} value={report.site.name} />
        <ValueRow
          label={t("damage.reportedBy")}
          value={report.reporterName ?? report.reporterFirstName}
        />
        <DamagePosition report={report} />
      </ListGroup>
      <TimezoneNote />
    </>
  );
}

function DamagePosition({ report }: DamageReportViewProps): ReactNode {
  const { t } = useTranslation();
  const { SiteMap } = usePorts();
  const { formatDistance } = useFormatters();
  const position = toCoordinates(report);

  if (position === null) {
    return (
      <ValueRow
        label={t("damage.gps")}
        value={t("attendance.flags.no_location")}
      />
    );
  }
  return (
    <>
      <FieldRow label={t("damage.gps")}>
        <View style={styles.coordinates}>
          <Text isTabular selectable>
            {formatCoordinates(position)}
          </Text>
          {report.accuracyMeters !== null && (
            <Text
              variant="bodySmall"
              color="textSecondary"
            >{`±${formatDistance(report.accuracyMeters)}`}</Text>
          )}
        </View>
      </FieldRow>
      <View style={styles.map}>
        <SiteMap
          pin={toCoordinates(report.site)}
          geofenceMeters={report.site.geofenceMeters}
          position={position}
        />
      </View>
    </>
  );
}

export function DamageReportSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={200} radius={radii.lg} />
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock width="85%" height={12} />
      <SkeletonForm />
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  body: { marginTop: spacing.xs },
  coordinates: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  map: { height: 168 },
});
