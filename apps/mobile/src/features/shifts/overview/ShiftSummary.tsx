import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { capitalizeText, formatDuration } from "@tidyshift/locales/formatters";
import ClockIcon from "lucide-react-native/icons/clock";
import MoonIcon from "lucide-react-native/icons/moon";
import RepeatIcon from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { TimezoneNote } from "../../../i18n/TimezoneNote";
import { useStackNavigation } from "../../../navigation/routes";
import { IconText } from "../../../ui/IconText";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import { SiteThumbnail } from "../../photos/SiteThumbnail";
import { describeRepeatInterval } from "../shift-messages";
import { getStaffingStatus } from "../staffing-status";
import { StaffingStatusChip } from "../StaffingStatusChip";
import { useFormatWeekdayList } from "../useFormatWeekdayList";

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const { formatDate, formatTimeRange } = useFormatters();
  const { site, start, end, recurrence } = shift;
  const duration = formatDuration(getSecondsBetween(start, end));
  const endsOnLaterDate =
    toLocalDate(end, timezone) > toLocalDate(start, timezone);

  return (
    <>
      <View style={styles.heading}>
        <Text variant="bodySmall" color="textSecondary">
          {capitalizeText(formatDate(start, "full"))}
        </Text>
        <View style={styles.titleLine}>
          <Text role="heading" variant="title1">
            {formatTimeRange(start, end)}
          </Text>
          <StaffingStatusChip status={getStaffingStatus(shift)} />
        </View>
        <IconText icon={endsOnLaterDate ? MoonIcon : ClockIcon}>
          {endsOnLaterDate ? t("shifts.endsNextDay", { duration }) : duration}
        </IconText>
        {recurrence && <RecurrenceText rule={recurrence} />}
        <TimezoneNote />
      </View>
      <ListGroup>
        <ListRow
          leading={<SiteThumbnail photoId={site.thumbnailPhotoId} />}
          title={site.name}
          subtitle={site.address}
          onPress={() => navigation.navigate("SiteForm", { siteId: site.id })}
        />
      </ListGroup>
    </>
  );
}

function RecurrenceText({ rule }: { rule: RecurrenceRule }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const formatWeekdayList = useFormatWeekdayList();

  return (
    <IconText icon={RepeatIcon}>
      {t("shifts.series", {
        interval: describeRepeatInterval(t, rule.intervalWeeks),
        weekdays: formatWeekdayList(rule.weekdays),
        date: formatLocalDate(rule.untilDate, "dayMonthYear"),
      })}
    </IconText>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
});
