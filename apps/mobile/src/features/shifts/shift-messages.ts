import type { ChangedShift } from "@tidyshift/domain/schemas/shifts";
import type { TFunction } from "i18next";

export type ShiftChangeKind = "updated" | "repeating" | "canceled" | "restored";

export function describeShiftChange(
  t: TFunction,
  kind: ShiftChangeKind,
  { changedCount, skippedCount }: ChangedShift,
): string {
  const result = t(`shifts.result.${kind}`, { count: changedCount });
  return skippedCount === 0
    ? result
    : `${result}. ${t("shifts.result.skipped", { count: skippedCount })}`;
}

export function describeRepeatInterval(
  t: TFunction,
  intervalWeeks: number,
): string {
  return intervalWeeks === 1
    ? t("shifts.everyWeek")
    : t("shifts.everyWeeks", { count: intervalWeeks });
}
