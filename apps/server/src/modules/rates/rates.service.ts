import { addDays, toLocalDate } from "@tidyshift/domain/rules/calendar";
import { normalizeAmount } from "@tidyshift/domain/rules/money";
import type { Rate } from "@tidyshift/domain/schemas/rates";
import { createFieldError } from "../../http/api-error";
import { requireFinanceAccess } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import {
  deleteRate,
  listRates,
  upsertRate,
  type RateKind,
} from "./rates.repository";

const RATE_FIELDS = {
  sitePrice: {
    amountField: "pricePerVisit",
    dateField: "priceEffectiveFrom",
    action: "site.price_changed",
  },
  memberCost: {
    amountField: "hourlyCost",
    dateField: "costEffectiveFrom",
    action: "member.cost_changed",
  },
} as const;

interface RateInput {
  pricePerVisit?: string | null;
  priceEffectiveFrom?: string;
  hourlyCost?: string | null;
  costEffectiveFrom?: string;
}

interface RateChange {
  kind: RateKind;
  amount: string | null;
  effectiveFrom: string;
}

/** Returns undefined if `input` has no finance key of `kind`. Throws if it has one and the actor lacks finance access. */
export function readRateChange(
  { actor, company, now }: RequestContext,
  kind: RateKind,
  input: RateInput,
): RateChange | undefined {
  const { amountField, dateField } = RATE_FIELDS[kind];
  const amount = input[amountField];
  if (amount === undefined && input[dateField] === undefined) {
    return undefined;
  }
  requireFinanceAccess(actor, amount === undefined ? dateField : amountField);
  if (amount === undefined) {
    throw createFieldError(amountField, "required");
  }
  return {
    kind,
    amount: amount === null ? null : normalizeAmount(amount),
    effectiveFrom: input[dateField] ?? toLocalDate(now, company.timezone),
  };
}

/** `rates` are ordered newest first. */
function getAmountOn(rates: Rate[], localDate: string): string | null {
  const rate = rates.find(
    ({ effectiveFrom }) => effectiveFrom === null || effectiveFrom <= localDate,
  );
  return rate?.amount ?? null;
}

/** The caller has locked or just inserted `record`, the site or the member. Rates with a later date stay. */
export async function applyRateChange(
  context: RequestContext,
  record: { id: string; name: string },
  { kind, amount, effectiveFrom }: RateChange,
): Promise<void> {
  const { transaction } = context;
  const rates = await listRates(transaction, kind, record.id);
  const previousAmount = getAmountOn(rates, effectiveFrom);
  if (amount === previousAmount) {
    return;
  }

  // The first rate has no start date, so that it covers all earlier work.
  const startDate = rates.length === 0 ? null : effectiveFrom;
  const revertsChange =
    amount === getAmountOn(rates, addDays(effectiveFrom, -1));
  if (revertsChange) {
    await deleteRate(transaction, kind, record.id, effectiveFrom);
  } else {
    await upsertRate(transaction, kind, record.id, {
      effectiveFrom: startDate,
      amount,
    });
  }

  const { amountField, action } = RATE_FIELDS[kind];
  await recordActivityEvent(context, {
    action,
    entityId: record.id,
    isFinance: true,
    details: {
      name: record.name,
      effectiveFrom: startDate ?? undefined,
      changes: [{ field: amountField, before: previousAmount, after: amount }],
    },
  });
}
