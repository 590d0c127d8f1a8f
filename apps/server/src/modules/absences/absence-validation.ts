import { addDays, toLocalDate } from "@tidyshift/domain/rules/calendar";
import {
  isWithinMaxAbsenceLength,
  MAX_SICK_REPORT_BACKDATING_DAYS,
  type CreateAbsenceInput,
} from "@tidyshift/domain/schemas/absences";
import type { Transaction } from "../../db/database";
import {
  ApiError,
  createFieldError,
  createValidationError,
  requireRecord,
} from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { lockMembers } from "../members/members.repository";
import { findOverlappingAbsence } from "./absences.repository";

export async function requireActiveMember(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  const [member] = await lockMembers(transaction, [memberId]);
  if (requireRecord(member, "member", memberId).deactivatedAt !== null) {
    throw new ApiError("member_inactive", `Member ${memberId} is deactivated`);
  }
}

/** An earlier start would turn a cleaner's missed shifts into absences, which is a manager's decision. */
export function requireRecentStart(
  { company, now }: CompanyContext,
  from: string,
): void {
  const earliestDate = addDays(
    toLocalDate(now, company.timezone),
    -MAX_SICK_REPORT_BACKDATING_DAYS,
  );
  if (from < earliestDate) {
    throw createValidationError([
      {
        field: "from",
        message: `must be ${earliestDate} or later in a cleaner's sick report`,
      },
    ]);
  }
}

export async function requireValidPeriod(
  transaction: Transaction,
  absence: CreateAbsenceInput,
): Promise<void> {
  if (absence.to < absence.from) {
    throw createFieldError("to", "end_before_start");
  }
  if (!isWithinMaxAbsenceLength(absence)) {
    throw createFieldError("to", "range_too_long");
  }
  const other = await findOverlappingAbsence(transaction, absence);
  if (other) {
    throw new ApiError(
      "absence_overlap",
      `Member ${other.memberId} already has absence ${other.id} from ${other.fromDate} to ${other.toDate}`,
    );
  }
}
