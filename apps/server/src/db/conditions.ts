import { sql, type Expression, type SqlBool } from "kysely";

/** Unlike IN, this accepts an empty list and takes one parameter for any number of `ids`. */
export function isAnyOf(column: string, ids: string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}
