import type { MemberRole } from "@tidyshift/domain/schemas/members";
import type { CellResult } from "../cells/cell-parser";
import { parseAmountCell, parsePhoneCell } from "../cells/number-cells";
import {
  containsWords,
  parseEmailCell,
  parseNameCell,
  parseRoleCell,
} from "../cells/text-cells";
import type { RowReader } from "../file/row-reader";
import type { SourceCell } from "../file/source-sheet";
import type { ParseOptions } from "../import-plan";

/** An undefined value is an empty cell. */
export interface MemberInput {
  row: RowReader;
  email: string;
  name?: string;
  firstName?: string;
  phone?: string;
  role?: MemberRole;
  hourlyCost?: string;
}

/** Beside a column of first names, the name column usually holds only the surname. */
function parseFullName(
  cell: SourceCell,
  firstName: string | undefined,
): CellResult<string> {
  const name = String(cell);
  return parseNameCell(
    firstName === undefined || containsWords(name, firstName)
      ? name
      : `${firstName} ${name}`,
  );
}

/** Returns undefined if the row identifies no member. */
export function readMemberInput(
  row: RowReader,
  { country, locale }: ParseOptions,
): MemberInput | undefined {
  const email = row.readRequired("email", parseEmailCell);
  const firstName = row.readOptional("firstName", parseNameCell);
  const values = {
    firstName,
    name: row.readOptional("name", (cell) => parseFullName(cell, firstName)),
    phone: row.readOptional("phone", (cell) => parsePhoneCell(cell, country)),
    role: row.readOptional("role", parseRoleCell),
    hourlyCost: row.readOptional("hourlyCost", (cell) =>
      parseAmountCell(cell, locale),
    ),
  };
  return email === undefined ? undefined : { row, email, ...values };
}
