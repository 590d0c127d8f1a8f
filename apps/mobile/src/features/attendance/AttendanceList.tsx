import type {
  AttendanceEntry,
  AttendancePage,
} from "@tidyshift/domain/schemas/attendance";
import FlagIcon from "lucide-react-native/icons/flag";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PagedQuery } from "../../api/company-queries";
import { Banner } from "../../ui/Banner";
import { EmptyState } from "../../ui/EmptyState";
import { PagedList, type ListSection } from "../../ui/PagedList";
import type { AttendanceFilters } from "./time-entry-queries";
import { TimeEntryRow } from "./TimeEntryRow";

interface AttendanceListProps {
  query: PagedQuery<AttendancePage>;
  filters: AttendanceFilters;
  onShowUnreviewed: () => void;
  onAddEntry: () => void;
}

type SectionName = "needsReview" | "reviewed" | "other";

/** The sections follow the order in which the server lists entries. */
function getSectionName({
  needsReview,
  flags,
  status,
}: AttendanceEntry): SectionName {
  if (needsReview) {
    return "needsReview";
  }
  return flags.length > 0 && status !== "voided" ? "reviewed" : "other";
}

/** `counts.needsReview` covers all dates, so the sizes are unknown until the first section is loaded whole. */
function countSections({
  data,
  hasNextPage,
}: PagedQuery<AttendancePage>):
  Record<SectionName | "outsidePeriod", number> | undefined {
  const counts = data?.firstPage?.counts;
  if (counts === undefined || data === undefined) {
    return undefined;
  }
  const needsReview = data.items.filter((entry) => entry.needsReview).length;
  if (hasNextPage && needsReview === data.items.length) {
    return undefined;
  }
  return {
    needsReview,
    reviewed: counts.flagged - needsReview,
    other: counts.all - counts.flagged,
    outsidePeriod: counts.needsReview - needsReview,
  };
}

export function AttendanceList({
  query,
  filters: { filter, search },
  onShowUnreviewed,
  onAddEntry,
}: AttendanceListProps): ReactNode {
  const { t } = useTranslation();
  const sectionCounts = countSections(query);
  const outsidePeriodCount = sectionCounts?.outsidePeriod ?? 0;
  const hasFlaggedEntries = query.data?.firstPage?.counts.flagged !== 0;

  function getSection(entry: AttendanceEntry): ListSection {
    const name = getSectionName(entry);
    return {
      title: t(
        `attendance.sections.${name === "other" && !hasFlaggedEntries ? "all" : name}`,
      ),
      detail:
        sectionCounts &&
        t("attendance.entryCount", { count: sectionCounts[name] }),
    };
  }

  return (
    <PagedList
      query={query}
      errorTitle={t("attendance.loadError")}
      search={search}
      inset="avatar"
      hasFab
      getSection={getSection}
      renderRow={(entry) => <TimeEntryRow entry={entry} />}
      header={
        outsidePeriodCount > 0 ? (
          <Banner
            tone="warning"
            icon={FlagIcon}
            title={t("attendance.outsidePeriod", { count: outsidePeriodCount })}
            action={{
              label: t("attendance.reviewNow"),
              onPress: onShowUnreviewed,
            }}
          />
        ) : undefined
      }
      empty={
        <EmptyState
          illustration={filter === "all" ? "emptySchedule" : "shiftFinished"}
          title={t(`attendance.empty.${filter}.title`)}
          message={t(`attendance.empty.${filter}.message`)}
          action={
            filter === "all"
              ? {
                  label: t("attendance.add"),
                  icon: PlusIcon,
                  onPress: onAddEntry,
                }
              : undefined
          }
        />
      }
    />
  );
}
