import {
  getEnclosingRange,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ListQuery } from "../../api/company-queries";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { PagedList, type ListSection } from "../../ui/PagedList";
import { useToday } from "../../ui/useNow";
import { VisitRow } from "./VisitRow";

interface VisitHistoryProps {
  query: ListQuery<PortalVisit>;
  header: ReactElement;
  empty: ReactNode;
}

/** Visits grouped by the date on which they finished: this week, the rest of this month, then each month. */
export function VisitHistory({
  query,
  header,
  empty,
}: VisitHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const weekStart = getEnclosingRange(today, "week").from;
  const monthStart = getEnclosingRange(today, "month").from;
  const visits = query.data?.items ?? [];
  const dates = visits.map(({ finishedAt }) =>
    toLocalDate(finishedAt, timezone),
  );
  const periodTitles = dates.map(getPeriodTitle);

  function getPeriodTitle(date: string): string {
    if (date < monthStart) {
      return capitalizeText(formatLocalDate(date, "monthYear"));
    }
    return t(
      date < weekStart ? "portal.visits.thisMonth" : "portal.visits.thisWeek",
    );
  }

  function getSection(visit: PortalVisit): ListSection {
    const title = periodTitles[visits.indexOf(visit)] ?? "";
    const count = periodTitles.filter(
      (otherTitle) => otherTitle === title,
    ).length;
    const isPartlyLoaded = query.hasNextPage && title === periodTitles.at(-1);
    return {
      title,
      detail: isPartlyLoaded ? undefined : t("reports.visitCount", { count }),
    };
  }

  function renderRow(visit: PortalVisit): ReactNode {
    const index = visits.indexOf(visit);
    return (
      <VisitRow
        visit={visit}
        date={dates[index] === dates[index - 1] ? undefined : dates[index]}
      />
    );
  }

  return (
    <PagedList
      query={query}
      errorTitle={t("portal.loadError")}
      inset="avatar"
      header={header}
      getSection={getSection}
      renderRow={renderRow}
      empty={empty}
    />
  );
}
