import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import type { LucideIcon } from "lucide-react-native";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { DayLabel } from "../../ui/DayLabel";
import { Icon } from "../../ui/Icon";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing, type ColorName } from "../../ui/tokens";

interface VisitRowProps {
  visit: PortalVisit;
  /** Undefined if the row above has the same date. */
  date: string | undefined;
}

export function VisitRow({ visit, date }: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, formatTimeRange } = useFormatters();
  const details = `${formatTimeRange(visit.arrivedAt, visit.finishedAt)} · ${visit.cleanerFirstNames.join(", ")}`;
  const verifiedLabel = visit.isVerified && t("portal.visits.verified");
  const damageLabel =
    visit.damageReportCount > 0 &&
    t("portal.visits.damageCount", { count: visit.damageReportCount });

  return (
    <PressableRow
      aria-label={[
        formatDate(visit.finishedAt, "long"),
        visit.site.name,
        details,
        verifiedLabel,
        damageLabel,
      ]
        .filter(Boolean)
        .join(", ")}
      style={styles.row}
      onPress={() => navigation.navigate("PortalVisit", { shiftId: visit.id })}
    >
      <DayLabel date={date} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="headline">{visit.site.name}</Text>
          <Text variant="bodySmall" color="textSecondary" isTabular>
            {details}
          </Text>
          {damageLabel !== false && (
            <VisitMark
              icon={TriangleAlertIcon}
              color="danger"
              label={damageLabel}
            />
          )}
        </View>
        {verifiedLabel !== false && (
          <VisitMark
            icon={ShieldCheckIcon}
            color="primary"
            label={verifiedLabel}
          />
        )}
      </View>
      <Chevron />
    </PressableRow>
  );
}

function VisitMark({
  icon,
  color,
  label,
}: {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon icon={icon} size={14} strokeWidth={2.4} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  // The mark wraps below titles that leave no room for it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  mark: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: 2,
  },
});
