import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import CheckIcon from "lucide-react-native/icons/check";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import {
  FLAG_STYLES,
  formatFlagLabel,
  listVisibleFlags,
} from "./TimeEntryFlagChips";

/** Each flag of the entry, with its cause. */
export function TimeEntryFlagList({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();

  if (entry.flags.length === 0 && !entry.offlineQueued) {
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
          <ListRow
            key={flag}
            leading={<IconTile {...FLAG_STYLES[flag]} />}
            title={formatFlagLabel(t, formatters, flag, entry)}
            subtitle={t(`attendance.flagHints.${flag}`)}
          />
        ))}
        {entry.offlineQueued && (
          <ListRow
            leading={<IconTile icon={CloudOffIcon} tone="neutral" />}
            title={t("attendance.offline")}
            subtitle={t("attendance.offlineHint")}
          />
        )}
      </ListGroup>
    </>
  );
}
