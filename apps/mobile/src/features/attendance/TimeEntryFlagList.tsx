import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import { spacing, type Tone } from "../../ui/tokens";
import { FLAG_STYLES, formatFlagLabel, listVisibleFlags } from "./entry-flags";

/** Each flag of the entry, with its cause, and the reason that the member gave. */
export function TimeEntryFlagList({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();

  if (
    entry.flags.length === 0 &&
    entry.reason === null &&
    !entry.offlineQueued
  ) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("attendance.flagsTitle")}>
        {entry.reviewedAt !== null && !entry.needsReview && (
          <StatusChip
            label={t("attendance.reviewed")}
            icon={CheckIcon}
            tone="success"
          />
        )}
      </SectionHeader>
      <ListGroup inset="avatar">
        {listVisibleFlags(entry.flags).map((flag) => (
          <FlagRow
            key={flag}
            {...FLAG_STYLES[flag]}
            title={formatFlagLabel(t, formatters, flag, entry)}
            subtitle={t(`attendance.flagHints.${flag}`)}
          />
        ))}
        {entry.reason !== null && (
          <FlagRow
            icon={MessageSquareIcon}
            tone="neutral"
            title={t("attendance.reason")}
            subtitle={t("attendance.quote", { text: entry.reason })}
          />
        )}
        {entry.offlineQueued && (
          <FlagRow
            icon={CloudOffIcon}
            tone="neutral"
            title={t("attendance.offline")}
            subtitle={t("attendance.offlineHint")}
          />
        )}
      </ListGroup>
    </>
  );
}

function FlagRow({
  icon,
  tone,
  ...texts
}: {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} {...texts} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
