import { sql } from "kysely";
import type { Database, Transaction } from "../../../db/database";
import { lockKey } from "../../../db/locks";
import type { AddressRows } from "./address-rows";

/** Runs after any concurrent import's transaction, and without the statement timeout of a request. */
function runImportTransaction(
  database: Database,
  callback: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`SET LOCAL statement_timeout = 0`.execute(transaction);
    await lockKey(transaction, "address-import");
    await callback(transaction);
  });
}

/** The positions of a house number replace those that another import stored for it. */
export function saveAddressRows(
  database: Database,
  { cities, cityKeys, streets, houses }: AddressRows,
  importId: string,
): Promise<void> {
  const streetIds = houses.map(({ streetId }) => streetId);
  const numberKeys = houses.map(({ numberKey }) => numberKey);
  const statements = [
    sql`INSERT INTO address_city (id, name, district, region)
      SELECT * FROM json_to_recordset(${JSON.stringify(cities)})
        AS (id uuid, name text, district text, region text)
      ON CONFLICT DO NOTHING`,
    sql`INSERT INTO address_city_key (key, city_id)
      SELECT * FROM json_to_recordset(${JSON.stringify(cityKeys)}) AS (key text, "cityId" uuid)
      ON CONFLICT DO NOTHING`,
    sql`INSERT INTO address_street (id, city_id, name, postcode, name_key, search_text)
      SELECT * FROM json_to_recordset(${JSON.stringify(streets)})
        AS (id uuid, "cityId" uuid, name text, postcode text, "nameKey" text, "searchText" text)
      ON CONFLICT DO NOTHING`,
    sql`DELETE FROM address_house
      WHERE import_id <> ${importId}
        AND (street_id, number_key) IN (SELECT * FROM unnest(${streetIds}::uuid[], ${numberKeys}::text[]))`,
    sql`INSERT INTO address_house (import_id, street_id, number, number_key, lat, lng)
      SELECT ${importId}, * FROM json_to_recordset(${JSON.stringify(houses)})
        AS ("streetId" uuid, number text, "numberKey" text, lat float8, lng float8)
      ON CONFLICT DO NOTHING`,
  ];
  return runImportTransaction(database, async (transaction) => {
    for (const statement of statements) {
      await statement.execute(transaction);
    }
  });
}

/** Until autovacuum runs, the planner would otherwise treat the tables as having their previous size. */
export function analyzeAddressTables(database: Database): Promise<void> {
  return runImportTransaction(database, (transaction) =>
    sql`ANALYZE address_city, address_city_key, address_street, address_house`.execute(
      transaction,
    ),
  );
}
