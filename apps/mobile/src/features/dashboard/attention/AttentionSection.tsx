import type {
  Attention,
  AttentionKind,
} from "@tidyshift/domain/schemas/dashboard";
import type { LucideIcon } from "lucide-react-native";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClockAlertIcon from "lucide-react-native/icons/clock-alert";
import FlagIcon from "lucide-react-native/icons/flag";
import MessageSquareWarningIcon from "lucide-react-native/icons/message-square-warning";
import RepeatIcon from "lucide-react-native/icons/repeat";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { useStackNavigation } from "../../../navigation/routes";
import { Banner } from "../../../ui/Banner";
import { IconTile } from "../../../ui/IconTile";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { SectionHeader } from "../../../ui/SectionHeader";
import type { Tone } from "../../../ui/tokens";
import { renderAttentionRows } from "./attention-rows";

interface AttentionGroup {
  kind: AttentionKind;
  icon: LucideIcon;
  tone: Tone;
}

/** Most urgent first. */
const GROUPS: AttentionGroup[] = [
  { kind: "lateCleaners", icon: ClockAlertIcon, tone: "warning" },
  { kind: "unassignedShifts", icon: UserXIcon, tone: "warning" },
  { kind: "absentCleanerShifts", icon: CalendarOffIcon, tone: "warning" },
  { kind: "openDamageReports", icon: TriangleAlertIcon, tone: "danger" },
  { kind: "lowRatings", icon: MessageSquareWarningIcon, tone: "warning" },
  { kind: "entriesToReview", icon: FlagIcon, tone: "warning" },
  { kind: "endingSeries", icon: RepeatIcon, tone: "neutral" },
];

const MAX_LATE_CLEANER_ROWS = 3;
const MAX_ROWS_PER_KIND = 2;

/** A kind with many items collapses to one row, except late cleaners, the first of whom stay one tap from a call. */
function getListedCount(kind: AttentionKind, count: number): number {
  if (kind === "lateCleaners") {
    return Math.min(count, MAX_LATE_CLEANER_ROWS);
  }
  return count <= MAX_ROWS_PER_KIND ? count : 0;
}

function renderGroup(
  attention: Attention,
  group: AttentionGroup,
): ReactElement[] {
  const { count } = attention[group.kind];
  const rows = renderAttentionRows(attention, group.kind).slice(
    0,
    getListedCount(group.kind, count),
  );
  return rows.length < count
    ? [...rows, <SeeAllRow key="seeAll" {...group} count={count} />]
    : rows;
}

export function AttentionSection({
  attention,
}: {
  attention: Attention;
}): ReactNode {
  const { t } = useTranslation();
  const count = GROUPS.reduce(
    (sum, { kind }) => sum + attention[kind].count,
    0,
  );

  if (count === 0) {
    return (
      <Banner
        tone="success"
        icon={CircleCheckIcon}
        title={t("dashboard.noAttentionNeeded")}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t("dashboard.needsAttention")}
        detail={t("dashboard.itemCount", { count })}
      />
      <ListGroup inset="avatar">
        {GROUPS.map((group) => renderGroup(attention, group))}
      </ListGroup>
    </>
  );
}

function SeeAllRow({
  kind,
  icon,
  tone,
  count,
}: AttentionGroup & { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatters();

  function openList(): void {
    if (kind === "openDamageReports") {
      navigation.navigate("DamageReports");
    } else if (kind === "entriesToReview") {
      navigation.navigate("Attendance", { needsReview: true });
    } else {
      navigation.navigate("Attention", { kind });
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`dashboard.kinds.${kind}`)}
      subtitle={t("dashboard.seeAll", { total: formatNumber(count) })}
      onPress={openList}
    />
  );
}
