import {
  MAX_CLEANERS_PER_SHIFT,
  MAX_LONG_TEXT_LENGTH,
} from "@tidyshift/domain/limits";
import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type { CellParser } from "../cells/cell-parser";
import { toMatchKey } from "../cells/text-cells";
import type { ExistingMember } from "../members/member-import.repository";

const LIST_SEPARATOR = /[;/|&\n]| \+ /;
/** These also occur within one person's name or address: "Horvat, Ana", "Ortega y Gasset". */
const WEAK_LIST_SEPARATORS = [/,/, / (?:and|und|et|y|e|i|in) |\+/i];

/** Ignores the order of the words, so that "Horvat, Ana" matches "Ana Horvat". */
function toPersonKey(name: string): string {
  return toMatchKey(name.replaceAll(",", " ")).split(" ").sort().join(" ");
}

/** Returns a parser for a list of members, each given by email address, full name or a unique first name. */
export function createCleanerParser(
  members: ExistingMember[],
): CellParser<ExistingMember[]> {
  const indexes = [
    groupBy(members, ({ email }) => toPersonKey(email)),
    groupBy(members, ({ name }) => toPersonKey(name)),
    groupBy(members, ({ firstName }) => toPersonKey(firstName)),
  ];

  function listMatches(reference: string): ExistingMember[] {
    const key = toPersonKey(reference);
    return indexes.find((index) => index.has(key))?.get(key) ?? [];
  }

  function splitReferences(text: string): string[] {
    let references = text.split(LIST_SEPARATOR);
    for (const separator of WEAK_LIST_SEPARATORS) {
      references = references.flatMap((part) =>
        listMatches(part).length > 0 ? part : part.split(separator),
      );
    }
    return references.map((reference) => reference.trim()).filter(Boolean);
  }

  return (cell) => {
    if (String(cell).length > MAX_LONG_TEXT_LENGTH) {
      return { code: "too_many_cleaners" };
    }
    const cleaners = new Set<ExistingMember>();
    for (const reference of splitReferences(String(cell))) {
      const matches = listMatches(reference);
      const [member, otherMember] = matches.filter(
        ({ deactivatedAt }) => deactivatedAt === null,
      );
      if (member === undefined) {
        return {
          code: matches.length > 0 ? "member_inactive" : "unknown_member",
          invalidPart: reference,
        };
      }
      if (otherMember) {
        return { code: "ambiguous_member", invalidPart: reference };
      }
      cleaners.add(member);
    }
    return cleaners.size > MAX_CLEANERS_PER_SHIFT
      ? { code: "too_many_cleaners" }
      : { value: [...cleaners] };
  };
}
