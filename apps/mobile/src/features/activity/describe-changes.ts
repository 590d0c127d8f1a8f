import type { Language } from "@tidyshift/domain/languages";
import { addDays } from "@tidyshift/domain/rules/calendar";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { formatPhone } from "@tidyshift/domain/rules/phone";
import type {
  ChangedValue,
  FieldChange,
} from "@tidyshift/domain/schemas/activity-details";
import {
  CHANGED_FIELD_KINDS,
  type ChangedField,
  type ChangedValueKind,
} from "@tidyshift/domain/schemas/activity-fields";
import type { Member } from "@tidyshift/domain/schemas/members";
import type { PlanStatus } from "@tidyshift/domain/schemas/plan";
import type { AbsencePeriod } from "@tidyshift/domain/schemas/schedule";
import type { TimeEntryStatus } from "@tidyshift/domain/schemas/time-entries";
import { formatDuration, type Formatters } from "@tidyshift/locales/formatters";
import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import type { TFunction } from "i18next";
import { formatCountryName } from "../company/countries";

/** Any Monday: a date is needed to format the name of a weekday. */
const REFERENCE_MONDAY = "2024-01-01";

export interface ChangeDescription {
  label: string;
  /** Undefined if there was no previous value. */
  before?: string;
  after: string;
}

type ValueKind = Exclude<ChangedValueKind, "omitted">;

/** Each function formats one value, or one element of an array. */
function createValueFormatters(
  t: TFunction,
  formatters: Formatters,
): Record<ValueKind, (value: string) => string> {
  return {
    text: (text) => text,
    names: (name) => name,
    boolean: (value) => t(value === "true" ? "activity.on" : "activity.off"),
    integer: (value) => formatters.formatNumber(Number(value)),
    money: formatters.formatMoney,
    meters: (meters) => formatters.formatDistance(Number(meters)),
    seconds: (seconds) => formatDuration(Number(seconds)),
    minutes: (minutes) => formatDuration(Number(minutes) * MINUTE_SECONDS),
    instant: formatters.formatTime,
    localDate: (date) => formatters.formatLocalDate(date, "dayMonthYear"),
    localTime: formatters.formatLocalTime,
    weekdays: (weekday) =>
      formatters.formatLocalDate(
        addDays(REFERENCE_MONDAY, Number(weekday) - 1),
        "weekday",
      ),
    absenceKind: (kind) => t(`shifts.absence.${kind as AbsencePeriod["kind"]}`),
    phone: formatPhone,
    country: (country) => formatCountryName(country, formatters.language),
    language: (language) => LANGUAGE_NAMES[language as Language],
    role: (role) => t(`team.roles.${role as Member["role"]}`),
    planStatus: (status) => t(`plan.status.${status as PlanStatus}`),
    timeEntryStatus: (status) =>
      t(`attendance.status.${status as TimeEntryStatus}`),
  };
}

function isChangedField(field: string): field is ChangedField {
  return Object.hasOwn(CHANGED_FIELD_KINDS, field);
}

/** The dates are shown only if they differ. */
function describeInstants(
  { formatDate, formatTime }: Formatters,
  before: string,
  after: string,
): Omit<ChangeDescription, "label"> {
  const beforeDate = formatDate(before, "dayMonthYear");
  const afterDate = formatDate(after, "dayMonthYear");
  return beforeDate === afterDate
    ? { before: formatTime(before), after: formatTime(after) }
    : {
        before: `${beforeDate}, ${formatTime(before)}`,
        after: `${afterDate}, ${formatTime(after)}`,
      };
}

/** Words each change in the reader's language. A field that only a newer server knows is skipped. */
export function describeChanges(
  t: TFunction,
  formatters: Formatters,
  changes: FieldChange[],
): ChangeDescription[] {
  const valueFormatters = createValueFormatters(t, formatters);

  function formatValue(
    kind: ValueKind,
    value: ChangedValue | undefined,
  ): string | undefined {
    const elements = [value ?? []].flat();
    return (
      formatters.formatList(
        elements.map((element) => valueFormatters[kind](String(element))),
      ) || undefined
    );
  }

  return changes.flatMap(({ field, before, after }) => {
    if (!isChangedField(field)) {
      return [];
    }
    const label = t(`activity.fields.${field}`);
    const kind = CHANGED_FIELD_KINDS[field];
    if (kind === "omitted") {
      return { label, after: t("activity.changed") };
    }
    if (
      kind === "instant" &&
      typeof before === "string" &&
      typeof after === "string"
    ) {
      return { label, ...describeInstants(formatters, before, after) };
    }
    return {
      label,
      before: formatValue(kind, before),
      after: formatValue(kind, after) ?? t("activity.notSet"),
    };
  });
}
