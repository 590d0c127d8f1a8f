import { calculateWorkedSeconds } from "@tidyshift/domain/rules/breaks";
import type { EntryTimestamps } from "@tidyshift/domain/rules/local-entry-times";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import { formatDuration } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ChangeList } from "../activity/ChangeList";
import { describeChanges } from "../activity/describe-changes";
import { useFormatTimeSpan } from "./useFormatTimeSpan";

type EntryState = EntryTimestamps & Pick<TimeEntry, "status">;

interface EntryChangeListProps {
  /** Null for a new entry. */
  before: EntryState | null;
  after: EntryState;
}

/** What differs between two states of an entry, including the time worked. */
export function EntryChangeList({
  before,
  after,
}: EntryChangeListProps): ReactNode {
  const { t } = useTranslation();
  const { breaksCountAsWork } = useMembership().company;
  const formatters = useFormatters();
  const formatTimeSpan = useFormatTimeSpan();

  function formatBreaks({ breaks }: EntryState): string {
    return (
      breaks
        .map(({ startAt, endAt }) => formatTimeSpan(startAt, endAt))
        .join(", ") || t("attendance.noBreaks")
    );
  }

  function formatWorkedTime(state: EntryState | null): string | undefined {
    const workedSeconds =
      state && calculateWorkedSeconds(state, breaksCountAsWork);
    return workedSeconds === null || workedSeconds < 0
      ? undefined
      : formatDuration(workedSeconds);
  }

  const previous = before ?? { ...after, clockInAt: null, clockOutAt: null };
  const changes = (["clockInAt", "clockOutAt", "status"] as const)
    .filter((field) => previous[field] !== after[field])
    .map((field) => ({ field, before: previous[field], after: after[field] }));
  const rows = describeChanges(t, formatters, changes);
  if (before && formatBreaks(before) !== formatBreaks(after)) {
    rows.push({
      label: t("activity.fields.breakSeconds"),
      before: formatBreaks(before),
      after: formatBreaks(after),
    });
  }
  const workedTime = formatWorkedTime(after);
  if (workedTime !== undefined && workedTime !== formatWorkedTime(before)) {
    rows.push({
      label: t("attendance.worked"),
      before: formatWorkedTime(before),
      after: workedTime,
    });
  }

  return <ChangeList changes={rows} />;
}
