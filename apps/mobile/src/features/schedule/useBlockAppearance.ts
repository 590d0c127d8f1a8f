import type { ScheduleBlock } from "@tidyshift/domain/schemas/schedule";
import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import type { TextStyle, ViewStyle } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useColors } from "../../ui/theme";
import { tones, type ColorName } from "../../ui/tokens";
import {
  describeStaffingStatus,
  getStaffingStatus,
  STAFFING_STATUS_STYLES,
  STATUSES_BY_CLEANER_STATE,
  type StaffingStatus,
} from "../shifts/staffing-status";
import type { ScheduleRow } from "./schedule-rows";

interface BlockAppearance {
  title: string;
  shortTitle: string;
  /** Absent for a block that is merely scheduled. */
  status?: { icon: LucideIcon; label: string };
  accessibilityLabel: string;
  detailColor: ColorName;
  frameStyle: ViewStyle;
  titleStyle: TextStyle;
}

/** A cleaner's row shows that cleaner's own attendance, which in a crew can differ from the shift's status. */
function getBlockStatus(
  block: ScheduleBlock,
  row: ScheduleRow,
): StaffingStatus {
  const rowCleaner = block.cleaners.find(({ id }) => id === row.id);
  return rowCleaner
    ? STATUSES_BY_CLEANER_STATE[rowCleaner.state]
    : getStaffingStatus(block);
}

function getBlockTitles(
  t: TFunction,
  { siteName, cleaners }: ScheduleBlock,
  row: ScheduleRow,
): Pick<BlockAppearance, "title" | "shortTitle"> {
  if (row.kind !== "site") {
    return { title: siteName, shortTitle: siteName.split(" ")[0] ?? siteName };
  }

  const [firstName = t("schedule.nobody"), ...otherNames] = cleaners.map(
    (cleaner) => cleaner.firstName,
  );
  return {
    title: [firstName, ...otherNames].join(", "),
    shortTitle:
      otherNames.length === 0
        ? firstName
        : `${firstName} +${otherNames.length}`,
  };
}

export function useBlockAppearance(
  block: ScheduleBlock,
  row: ScheduleRow,
): BlockAppearance {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatTimeRange } = useFormatters();
  const status = getBlockStatus(block, row);
  const label = describeStaffingStatus(t, status);
  const shortLabel = status === "unassigned" ? t("schedule.nobody") : label;
  const { icon, tone } = STAFFING_STATUS_STYLES[status];
  const { fill, content } = tones[tone];
  const needsAttention = tone === "warning" || tone === "danger";
  const isCanceled = status === "canceled";

  return {
    ...getBlockTitles(t, block, row),
    status: status === "scheduled" ? undefined : { icon, label: shortLabel },
    accessibilityLabel: [
      block.siteName,
      ...(row.kind === "cleaner"
        ? [row.name]
        : block.cleaners.map(({ name }) => name)),
      formatDate(block.start, "short"),
      formatTimeRange(block.start, block.end),
      label,
    ].join(", "),
    detailColor: content,
    frameStyle: isCanceled
      ? {
          backgroundColor: colors.surface,
          borderColor: colors.borderStrong,
          borderStyle: "dashed",
        }
      : {
          backgroundColor: colors[fill],
          borderColor: colors[needsAttention ? content : fill],
          borderStyle: "solid",
        },
    titleStyle: {
      color: colors[status === "scheduled" ? "textPrimary" : content],
      textDecorationLine: isCanceled ? "line-through" : "none",
    },
  };
}
