import { addDays, toLocalDate } from "@tidyshift/domain/rules/calendar";
import type {
  ActivityEvent,
  ActivityEventQuery,
} from "@tidyshift/domain/schemas/activity-events";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import { EmptyState } from "../../ui/EmptyState";
import { FilterRow } from "../../ui/FilterChip";
import { PagedList, type ListSection } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { useToday } from "../../ui/useNow";
import { resolvePeriod, type Period } from "../filters/period";
import { PeriodFilterChip } from "../filters/PeriodFilterChip";
import { MemberFilterChip } from "../filters/RecordFilterChips";
import { SavedListNotice } from "../filters/SavedListNotice";
import { SearchNavBar } from "../filters/SearchNavBar";
import { useActivityEvents } from "./activity-queries";
import { ActivityEventRow } from "./ActivityEventRow";
import { KindFilterChip } from "./KindFilterChip";

export function ActivityLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatLocalDate } = useFormatters();
  const formatDay = useFormatDay();
  const today = useToday();
  const [kind, setKind] = useState<ActivityEventQuery["kind"]>();
  const [actorId, setActorId] = useState<string>();
  const [period, setPeriod] = useState<Period>("last7Days");
  const [search, setSearch] = useState("");
  const filters = { kind, actorId, search, ...resolvePeriod(period, today) };
  const query = useActivityEvents(filters);

  function getDaySection({ at }: ActivityEvent): ListSection {
    const date = toLocalDate(at, timezone);
    const hasRelativeName = date >= addDays(today, -1);
    return {
      title: formatDay(date),
      detail: hasRelativeName ? formatLocalDate(date, "short") : undefined,
    };
  }

  return (
    <Screen>
      <SearchNavBar
        title={t("more.activityLog")}
        placeholder={t("activity.searchPlaceholder")}
        onSearch={setSearch}
      />
      <FilterRow>
        <KindFilterChip value={kind} onChange={setKind} />
        <MemberFilterChip selectedId={actorId} onChange={setActorId} />
        <PeriodFilterChip value={period} onChange={setPeriod} />
      </FilterRow>
      <SavedListNotice query={query} />
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        errorTitle={t("activity.loadError")}
        search={search}
        inset="badge"
        getSection={getDaySection}
        renderRow={(event) => <ActivityEventRow event={event} />}
        empty={
          <EmptyState
            illustration="noResults"
            title={t("activity.emptyTitle")}
            message={t("activity.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
