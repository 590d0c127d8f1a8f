import type { Selectable } from "kysely";
import type { Database } from "../../db/database";
import type { StripeCustomer } from "../../db/schema.generated";

type StripeCustomerRow = Selectable<StripeCustomer>;

export function findStripeCustomer(
  database: Database,
  column: keyof StripeCustomerRow,
  id: string,
): Promise<StripeCustomerRow | undefined> {
  return database
    .selectFrom("stripeCustomer")
    .selectAll()
    .where(column, "=", id)
    .executeTakeFirst();
}

/** If a concurrent request has stored a customer for the company first, that one is kept and returned. */
export function insertStripeCustomer(
  database: Database,
  customer: StripeCustomerRow,
): Promise<StripeCustomerRow> {
  return database
    .insertInto("stripeCustomer")
    .values(customer)
    .onConflict((conflict) =>
      conflict
        .column("companyId")
        .doUpdateSet({ companyId: customer.companyId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
