import type { Statement } from "@tidyshift/domain/schemas/statements";
import type { Localization } from "../../rendering/localization";
import type { CompanyRow } from "../companies/companies.repository";

/** Everything that rendering needs, so that it can run after the transaction has ended. */
export interface StatementExport {
  statement: Statement;
  hasAmounts: boolean;
  company: CompanyRow;
  localization: Localization;
  createdAt: Date;
}
