import { toInterval } from "@tidyshift/domain/rules/calendar";
import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { SubstitutionSource } from "@tidyshift/domain/schemas/substitutions";
import { requireRecord } from "../../../http/api-error";
import type { RequestContext } from "../../../http/context";
import { findMember, type MemberRow } from "../../members/members.repository";
import { listUnworkedShiftIds } from "../../shifts/assignments.repository";
import type { PlannedShift } from "../../shifts/planned-shift";
import {
  listPlannedShifts,
  type PlannedShiftFilter,
} from "../../shifts/planned-shifts.repository";
import { findShift } from "../../shifts/shifts.repository";
import { getAbsence } from "../absences.service";
import { listVacatedShiftIds } from "./vacancies.repository";

interface VacantShifts {
  replacedMember?: { id: string; name: string };
  absence?: Absence;
  /** By start. None is over or canceled, and the replaced member has clocked in to none. */
  shifts: PlannedShift[];
}

async function getMemberRow(
  { transaction }: RequestContext,
  memberId: string,
): Promise<MemberRow> {
  return requireRecord(
    await findMember(transaction, memberId),
    "member",
    memberId,
  );
}

async function listOpenShifts(
  { transaction, now }: RequestContext,
  filter: PlannedShiftFilter,
): Promise<PlannedShift[]> {
  const shifts = await listPlannedShifts(transaction, filter);
  return shifts.filter(({ end, isCanceled }) => end > now && !isCanceled);
}

async function listUnassignedShifts(
  context: RequestContext,
  shiftIds: string[],
): Promise<PlannedShift[]> {
  const shifts = await listOpenShifts(context, { shiftIds });
  return shifts.filter(({ cleanerIds }) => cleanerIds.length === 0);
}

async function getAbsenceShifts(
  context: RequestContext,
  absenceId: string,
): Promise<VacantShifts> {
  const { transaction, company, now } = context;
  const absence = await getAbsence(context, absenceId);
  return {
    replacedMember: { id: absence.memberId, name: absence.memberName },
    absence,
    shifts: await listOpenShifts(context, {
      shiftIds: await listUnworkedShiftIds(transaction, absence.memberId, now),
      startingIn: toInterval(absence, company.timezone),
    }),
  };
}

async function getSingleShift(
  context: RequestContext,
  shiftId: string,
  memberId: string | undefined,
): Promise<VacantShifts> {
  const { transaction, now } = context;
  requireRecord(await findShift(transaction, shiftId), "shift", shiftId);
  if (memberId === undefined) {
    return { shifts: await listUnassignedShifts(context, [shiftId]) };
  }
  const unworkedIds = await listUnworkedShiftIds(transaction, memberId, now);
  return {
    replacedMember: await getMemberRow(context, memberId),
    shifts: await listOpenShifts(context, {
      shiftIds: unworkedIds.filter((id) => id === shiftId),
    }),
  };
}

/** After a deactivation, these are the shifts that it left without a cleaner. */
async function getHandoverShifts(
  context: RequestContext,
  memberId: string,
): Promise<VacantShifts> {
  const { transaction, now } = context;
  const replacedMember = await getMemberRow(context, memberId);
  const { deactivatedAt } = replacedMember;
  if (deactivatedAt !== null) {
    const vacatedIds = await listVacatedShiftIds(
      context,
      memberId,
      deactivatedAt,
    );
    return {
      replacedMember,
      shifts: await listUnassignedShifts(context, vacatedIds),
    };
  }
  const shiftIds = await listUnworkedShiftIds(transaction, memberId, now);
  return {
    replacedMember,
    shifts: await listOpenShifts(context, { shiftIds }),
  };
}

export function getVacantShifts(
  context: RequestContext,
  source: SubstitutionSource,
): Promise<VacantShifts> {
  if ("absenceId" in source) {
    return getAbsenceShifts(context, source.absenceId);
  }
  if ("shiftId" in source) {
    return getSingleShift(context, source.shiftId, source.memberId);
  }
  return getHandoverShifts(context, source.leavingMemberId);
}
