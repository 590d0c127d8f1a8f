import { sumAmounts } from "@tidyshift/domain/rules/amounts";
import { sumField } from "@tidyshift/domain/rules/aggregates";
import type {
  StatementTotals,
  StatementVisit,
} from "@tidyshift/domain/schemas/statements";
import { selectFinanceFields } from "../../http/authorization";
import type { Actor } from "../../http/context";
import type { StatementVisitRow } from "./statements.repository";

export function toStatementVisit(
  actor: Actor,
  row: StatementVisitRow,
): StatementVisit {
  return {
    shiftId: row.shiftId,
    date: row.date,
    arrivedAt: row.arrivedAt.toISOString(),
    finishedAt: row.finishedAt.toISOString(),
    durationSeconds: row.durationSeconds,
    ...selectFinanceFields(actor, { amount: row.price }),
  };
}

export function toStatementTotals(
  actor: Actor,
  rows: StatementVisitRow[],
): StatementTotals {
  const prices = rows.map((row) => row.price);
  return {
    visitCount: rows.length,
    durationSeconds: sumField(rows, "durationSeconds"),
    ...selectFinanceFields(actor, {
      amount: sumAmounts(prices),
      unpricedVisitCount: prices.filter((price) => price === null).length,
    }),
  };
}
