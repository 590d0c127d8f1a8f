import { sql, type Expression, type SqlBool } from "kysely";

/**
 * Builds a condition that is true if every word of `search` occurs in one of `columns`,
 * ignoring case and accents. The columns must hold the result of normalize_search_text.
 */
export function matchSearchText(
  columns: string[],
  search: string | undefined,
): Expression<SqlBool> {
  if (!search) {
    return sql`true`;
  }
  const searchedText = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  const conditions = search
    .split(/\s+/)
    .map(
      (word) =>
        sql`strpos(${searchedText}, normalize_search_text(${word})) > 0`,
    );
  return sql`(${sql.join(conditions, sql` AND `)})`;
}
