import { randomUUID } from "node:crypto";
import { getIsoWeekday } from "@tidyshift/domain/rules/calendar";
import type { CompanyContext } from "../../http/context";
import type { PlannedShift } from "./planned-shift";
import { insertRecurrences } from "./recurrences.repository";
import type { Series } from "./schedule-lock";
import { toSeriesTimes } from "./shift-validation";
import { updateShiftRow } from "./shifts.repository";

/** Makes a locked shift that does not repeat the only occurrence of a new series, to which an edit can add dates. */
export async function startSeries(
  { transaction, company }: CompanyContext,
  shift: PlannedShift,
): Promise<Series> {
  const id = randomUUID();
  const { date, ...times } = toSeriesTimes(shift, company.timezone);
  const rule = {
    weekdays: [getIsoWeekday(date)],
    intervalWeeks: 1,
    startDate: date,
    untilDate: date,
    ...times,
  };
  const occurrenceFields = {
    recurrenceId: id,
    occurrenceDate: date,
    isIndividuallyEdited: false,
  };
  await insertRecurrences(transaction, [{ id, ...rule }]);
  await updateShiftRow(transaction, shift.id, occurrenceFields);

  const chosen = { ...shift, ...occurrenceFields };
  return { id, rule, isNew: true, chosen, occurrences: [chosen] };
}
