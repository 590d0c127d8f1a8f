import {
  addDays,
  toInterval,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Attention, Dashboard } from "@tidyshift/domain/schemas/dashboard";
import {
  MANAGING_ROLES,
  requireRole,
  selectFinanceFields,
} from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { listShifts } from "../shifts/shifts.service";
import {
  getDayProgress,
  getDayRevenue,
  getSetupProgress,
} from "./dashboard.repository";
import {
  listEntriesToReview,
  listLowRatings,
  listOpenDamageReports,
} from "./review-attention.repository";
import {
  listAbsentCleanerShifts,
  listEndingSeries,
  listLateCleaners,
  listShiftsNeedingCleaner,
} from "./schedule-attention.repository";

const SHIFT_PAGE_SIZE = 20;

async function getAttention(
  context: RequestContext,
  day: Interval,
  limit: number,
): Promise<Attention> {
  const { transaction } = context;
  return {
    lateCleaners: await listLateCleaners(context, day, limit),
    unassignedShifts: await listShiftsNeedingCleaner(context, limit),
    absentCleanerShifts: await listAbsentCleanerShifts(context, limit),
    openDamageReports: await listOpenDamageReports(transaction, limit),
    entriesToReview: await listEntriesToReview(transaction, limit),
    endingSeries: await listEndingSeries(context, limit),
    lowRatings: await listLowRatings(transaction, limit),
  };
}

async function countOvernightShifts(
  { transaction, company, now }: RequestContext,
  today: string,
): Promise<number> {
  const yesterday = addDays(today, -1);
  const day = toInterval({ from: yesterday, to: yesterday }, company.timezone);
  const { inProgressCount } = await getDayProgress(transaction, day, now);
  return inProgressCount;
}

export async function getDashboard(
  context: RequestContext,
  attentionLimit: number,
): Promise<Dashboard> {
  const { transaction, company, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const date = toLocalDate(now, company.timezone);
  const range = { from: date, to: date };
  const day = toInterval(range, company.timezone);
  return {
    setup: await getSetupProgress(transaction),
    date,
    progress: await getDayProgress(transaction, day, now),
    overnightShiftCount: await countOvernightShifts(context, date),
    ...selectFinanceFields(actor, {
      revenue: await getDayRevenue(transaction, day, date),
    }),
    attention: await getAttention(context, day, attentionLimit),
    shifts: await listShifts(context, { ...range, limit: SHIFT_PAGE_SIZE }),
  };
}
