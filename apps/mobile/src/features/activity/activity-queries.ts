import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  ActivityEvent,
  ActivityEventQuery,
} from "@tidyshift/domain/schemas/activity-events";
import {
  getSearchOptions,
  useCompanyList,
  type ListQuery,
} from "../../api/company-queries";

type ActivityFilters = Pick<ActivityEventQuery, "kind" | "actorId"> &
  DateRange & { search: string };

export function useActivityEvents(
  filters: ActivityFilters,
): ListQuery<ActivityEvent> {
  return useCompanyList(
    ["activityEvents", filters],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/activity-events", {
        params: { path: { companyId }, query: { ...filters, cursor } },
      }),
    getSearchOptions(filters.search),
  );
}
