import { LANGUAGES } from "@tidyshift/domain/languages";
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from "@tidyshift/domain/limits";
import { normalizeSearchText } from "@tidyshift/domain/rules/names";
import { emailSchema } from "@tidyshift/domain/schemas/fields";
import {
  MEMBER_ROLES,
  type MemberRole,
} from "@tidyshift/domain/schemas/members";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import type { SourceCell } from "../file/source-sheet";
import type { CellResult } from "./cell-parser";

/** Normalized words that are recognized besides each role's label in the app. */
const ROLE_ALIASES: Record<MemberRole, RegExp> = {
  owner:
    /^(inhaberin|eigentumer(in)?|propietaria|proprietaria|vlasnica|lastnica)$/,
  manager:
    /^(supervisor|managerin|(einsatz|objekt)leit(er|erin|ung)|gestionnaire|gerente|encargad[oa]|gestora|voditeljica)$/,
  cleaner:
    /^(employee|staff|mitarbeiter(in)?|reiniger(in)?|putzkraft|agente?( d'entretien| de proprete| de nettoyage)?|limpiadora|addett[oa]( alle pulizie)?|(profissional|empregad[oa]) de limpeza|cistacica|spremacica|cistilka)$/,
};

export function collapseSpaces(cell: SourceCell): string {
  return String(cell).replace(/[\s\p{Cc}]+/gu, " ");
}

/** Names match regardless of letter case, diacritics, spacing and typographic punctuation. */
export function toMatchKey(name: string): string {
  return normalizeSearchText(collapseSpaces(name))
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, "-");
}

export function containsWords(text: string, words: string): boolean {
  const [paddedText = "", paddedWords = ""] = [text, words].map(
    (value) => ` ${toMatchKey(value.replaceAll(",", " "))} `,
  );
  return paddedText.includes(paddedWords);
}

export function parseNameCell(cell: SourceCell): CellResult<string> {
  const value = collapseSpaces(cell);
  return value.length > MAX_NAME_LENGTH ? { code: "too_long" } : { value };
}

export function parseLongTextCell(cell: SourceCell): CellResult<string> {
  const value = String(cell);
  return value.length > MAX_LONG_TEXT_LENGTH ? { code: "too_long" } : { value };
}

/** Also reads "Ana <ana@example.com>" and a mailto link, as copied from a mail program. */
export function parseEmailCell(cell: SourceCell): CellResult<string> {
  const address = String(cell)
    .replace(/^[^<@]*<([^<>]*)>$/, "$1")
    .replace(/^mailto:/i, "");
  const { data } = emailSchema.safeParse(address);
  return data === undefined ? { code: "invalid_email" } : { value: data };
}

export function parseRoleCell(cell: SourceCell): CellResult<MemberRole> {
  const key = toMatchKey(String(cell));
  const value = MEMBER_ROLES.find(
    (role) =>
      ROLE_ALIASES[role].test(key) ||
      LANGUAGES.some(
        (language) =>
          toMatchKey(appMessages[language].team.roles[role]) === key,
      ),
  );
  return value === undefined ? { code: "invalid_role" } : { value };
}
