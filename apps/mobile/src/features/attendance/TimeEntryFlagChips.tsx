import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { StatusChip } from "../../ui/StatusChip";
import { spacing } from "../../ui/tokens";
import {
  FLAG_STYLES,
  formatFlagLabel,
  listVisibleFlags,
  STATUS_STYLES,
  type FlaggedEntry,
} from "./entry-flags";

/** Renders nothing for an accepted entry with nothing to report. */
export function TimeEntryFlagChips({
  entry,
}: {
  entry: FlaggedEntry;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { status, flags, offlineQueued = false, editedBy } = entry;
  const isEdited =
    Boolean(editedBy) && status === "accepted" && !flags.includes("manual");

  if (
    status === "accepted" &&
    flags.length === 0 &&
    !offlineQueued &&
    !isEdited
  ) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {status !== "accepted" && (
        <StatusChip
          label={t(`attendance.status.${status}`)}
          {...STATUS_STYLES[status]}
        />
      )}
      {listVisibleFlags(flags).map((flag) => (
        <StatusChip
          key={flag}
          label={formatFlagLabel(t, formatters, flag, entry)}
          {...FLAG_STYLES[flag]}
        />
      ))}
      {offlineQueued && (
        <StatusChip
          label={t("attendance.offline")}
          icon={CloudOffIcon}
          tone="neutral"
        />
      )}
      {isEdited && (
        <StatusChip
          label={t("attendance.edited")}
          icon={PencilIcon}
          tone="neutral"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
