import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  AttendanceEntry,
  AttendancePage,
  AttendanceQuery,
  CorrectTimeEntryInput,
  CreateTimeEntryInput,
  TimeEntryDetail,
} from "@tidyshift/domain/schemas/attendance";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import type { ApiResult } from "../../api/api-client";
import {
  getSearchOptions,
  useCompanyAction,
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
  type CompanyAction,
  type CompanyApi,
  type PagedQuery,
} from "../../api/company-queries";
import { useSaveRecord } from "../../forms/useSaveRecord";

export type AttendanceFilters = Pick<
  AttendanceQuery,
  "filter" | "memberId" | "siteId"
> &
  Partial<DateRange> & { search: string };

export function useAttendance(
  filters: AttendanceFilters,
  enabled = true,
): PagedQuery<AttendancePage> {
  return useCompanyList(
    ["attendance", filters],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/time-entries", {
        params: { path: { companyId }, query: { ...filters, cursor } },
      }),
    { ...getSearchOptions(filters.search), enabled },
  );
}

/** The first entry other than `currentId` that needs review. */
export function useNextEntryToReview(
  currentId: string,
  enabled: boolean,
): AttendanceEntry | undefined {
  const { data } = useAttendance(
    { filter: "needs_review", search: "" },
    enabled,
  );
  return data?.items.find(({ id }) => id !== currentId);
}

export function useTimeEntry(id: string): UseQueryResult<TimeEntryDetail> {
  return useCompanyQuery(["timeEntry", id], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/time-entries/{id}", {
      params: { path: { companyId, id } },
    }),
  );
}

function useCreateTimeEntry(): UseMutationResult<
  TimeEntryDetail,
  Error,
  CreateTimeEntryInput
> {
  return useCompanyMutation(({ api, companyId }, body: CreateTimeEntryInput) =>
    api.POST("/v1/companies/{companyId}/time-entries", {
      params: { path: { companyId } },
      body,
    }),
  );
}

function sendCorrection(
  { api, companyId }: CompanyApi,
  id: string,
  body: CorrectTimeEntryInput,
): Promise<ApiResult<TimeEntryDetail>> {
  return api.PATCH("/v1/companies/{companyId}/time-entries/{id}", {
    params: { path: { companyId, id } },
    body,
  });
}

export function useCorrectTimeEntry(
  id: string,
): UseMutationResult<TimeEntryDetail, Error, CorrectTimeEntryInput> {
  return useCompanyMutation((companyApi, body: CorrectTimeEntryInput) =>
    sendCorrection(companyApi, id, body),
  );
}

export function useSaveNewEntry(
  id: string,
): (values: Omit<CreateTimeEntryInput, "id">) => Promise<unknown> {
  const createEntry = useCreateTimeEntry();
  const correctEntry = useCorrectTimeEntry(id);
  const saveEntry = useSaveRecord({
    isNew: true,
    create: createEntry.mutateAsync,
    update: ({ clockInAt, clockOutAt, editReason = "" }) =>
      correctEntry.mutateAsync({ clockInAt, clockOutAt, editReason }),
  });

  return (values) => saveEntry({ id, ...values }, {});
}

export function useAcceptClockOut(
  id: string,
  clockOutAt: string,
): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    (companyApi) =>
      sendCorrection(companyApi, id, {
        clockOutAt,
        editReason: t("attendance.proposal.reason"),
      }),
    () => toast.success(t("attendance.correctionSaved")),
  );
}

export function useReviewTimeEntry(id: string): CompanyAction {
  const { t } = useTranslation();
  return useCompanyAction(
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/time-entries/{id}/review", {
        params: { path: { companyId, id } },
      }),
    () => toast.success(t("attendance.markedReviewed")),
  );
}
