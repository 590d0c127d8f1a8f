import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { AbsenceRow } from "./absences.repository";

export function toAbsence(row: AbsenceRow): Absence {
  return {
    id: row.id,
    memberId: row.memberId,
    memberName: row.memberName,
    kind: row.kind,
    from: row.fromDate,
    to: row.toDate,
    uncoveredShiftCount: row.uncoveredShiftCount,
  };
}
