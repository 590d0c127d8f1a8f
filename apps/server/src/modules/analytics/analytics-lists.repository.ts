import type {
  MemberAnalyticsQuery,
  SiteAnalyticsQuery,
} from "@tidyshift/domain/schemas/analytics";
import { idSchema, longTextSchema } from "@tidyshift/domain/schemas/fields";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName, type SortOrder } from "../../db/pagination";
import { matchSearchText } from "../../db/search";
import type { NamedRow } from "./analytics.repository";

const SORT_BY_FIGURE: SortOrder<NamedRow & { sortValue: string }> = {
  columns: ["sortValue", "sortName", "id"],
  direction: "asc",
  cursorSchema: z.tuple([
    z.string().regex(/^(-?\d{1,30}(\.\d\d)?|Infinity)$/),
    longTextSchema,
    idSchema,
  ]),
  getCursorValues: (row) => [row.sortValue, row.sortName, row.id],
};

export function findFiguresPage<Row extends NamedRow>(
  transaction: Transaction,
  figures: RawBuilder<Row>,
  query: MemberAnalyticsQuery | SiteAnalyticsQuery,
): Promise<Page<Row>> {
  function fetchMatchingPage<SortedRow>(
    source: RawBuilder<unknown>,
    sortOrder: SortOrder<SortedRow>,
  ): Promise<Page<Row>> {
    const matchingRows = transaction
      .selectFrom(source.as("figures"))
      .selectAll()
      .where(matchSearchText(["sortName"], query.search))
      .$castTo<Row & SortedRow>();
    return fetchPage(matchingRows, sortOrder, query);
  }

  if (query.sort === "name") {
    return fetchMatchingPage(figures, {
      ...sortByName("figures"),
      direction: query.direction ?? "asc",
    });
  }

  // Negating the figure instead of reversing the order keeps ties by name and unknown figures last.
  const sign = query.direction === "asc" ? sql`1` : sql`-1`;
  return fetchMatchingPage(
    sql`(
      SELECT *, coalesce(${sign} * ${sql.ref(query.sort)}::numeric, 'Infinity') AS sort_value
      FROM ${figures} AS figures
    )`,
    SORT_BY_FIGURE,
  );
}

export async function listFiguresByName<Row extends NamedRow>(
  transaction: Transaction,
  figures: RawBuilder<Row>,
): Promise<Row[]> {
  const { rows } =
    await sql<Row>`SELECT * FROM ${figures} AS figures ORDER BY sort_name, id`.execute(
      transaction,
    );
  return rows;
}
