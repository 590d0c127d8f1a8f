import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import { sql } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Database } from "../../db/database";
import type { AddressQuery } from "./address-query";

export interface City {
  id: string;
  name: string;
  district: string;
  region: string;
}

export interface Street {
  id: string;
  name: string;
  nameKey: string;
  postcode: string;
  cityName: string;
  district: string;
  region: string;
}

export interface House extends Coordinates {
  number: string;
  numberKey: string;
}

/** A street with those of its houses whose number occurs in the query. */
export interface Candidate extends Street {
  houses: House[];
}

export interface StreetSearch {
  cityId: string;
  searchText: string;
  nameKeys: string[];
}

const STREET_COLUMNS = sql`street.id, street.name, street.name_key, street.postcode,
  city.name AS city_name, city.district, city.region`;

function listSpanKeys({ spans }: AddressQuery): string[] {
  return spans.map(({ key }) => key);
}

/** Lists the streets that `query` could name, in the cities that it could name. */
export async function listCandidates(
  database: Database,
  query: AddressQuery,
): Promise<Candidate[]> {
  const { interpretations } = query;
  const nameKeys = interpretations.map(({ streetKeys }) => streetKeys.nameKey);
  const numberKeys = interpretations.flatMap(
    ({ houseNumber }) => houseNumber.keys,
  );
  const { rows } = await sql<Candidate>`
    SELECT ${STREET_COLUMNS}, to_json(ARRAY(
      SELECT json_build_object('number', number, 'numberKey', number_key, 'lat', lat, 'lng', lng)
      FROM address_house
      WHERE street_id = street.id AND number_key = ANY(${numberKeys})
    )) AS houses
    FROM address_street street
    JOIN address_city city ON city.id = street.city_id
    WHERE street.name_key = ANY(${nameKeys})
      AND street.city_id = ANY(ARRAY(
        SELECT city_id FROM address_city_key WHERE key = ANY(${listSpanKeys(query)})
      ))`.execute(database);
  return rows;
}

/** Lists the cities whose name or postcode occurs in `query`. */
export function listCities(
  database: Database,
  query: AddressQuery,
): Promise<City[]> {
  return database
    .selectFrom("addressCityKey")
    .innerJoin("addressCity", "addressCity.id", "addressCityKey.cityId")
    .select(["id", "name", "district", "region"])
    .distinct()
    .where(sql<boolean>`key = ANY(${listSpanKeys(query)})`)
    .execute();
}

/** Most similar first. Among equals, a street with a typed number or postcode comes first. */
export async function searchStreetsInCities(
  database: Database,
  query: AddressQuery,
  searches: StreetSearch[],
  limit: number,
): Promise<Street[]> {
  const spanKeys = listSpanKeys(query);
  const { rows } = await sql<Street>`
    SELECT ${STREET_COLUMNS}
    FROM json_to_recordset(${JSON.stringify(searches)})
      AS search("cityId" uuid, "searchText" text, "nameKeys" text[])
    CROSS JOIN LATERAL (
      SELECT * FROM address_street WHERE city_id = "cityId" AND name_key = ANY("nameKeys")
      UNION
      SELECT * FROM address_street WHERE city_id = "cityId" AND search_text % "searchText"
      UNION
      SELECT * FROM address_street WHERE city_id = "cityId" AND search_text %> "searchText"
    ) street
    JOIN address_city city ON city.id = street.city_id
    ORDER BY
      similarity(search_text, "searchText") + word_similarity("searchText", search_text) DESC,
      (SELECT count(*) > 0 FROM address_house WHERE street_id = street.id AND number_key = ANY(${spanKeys})) DESC,
      ltrim(street.postcode, '0') = ANY(${spanKeys}) DESC,
      street.name, street.postcode
    LIMIT ${limit}`.execute(database);
  return rows;
}

/** Longest name first, then by how closely the city resembles a typed word, which finds a misspelt city. */
export async function listStreetsByName(
  database: Database,
  query: AddressQuery,
  nameKeys: string[],
  limit: number,
): Promise<Street[]> {
  const typedText = query.words.map(({ text }) => text).join(" ");
  const { rows } = await sql<Street>`
    SELECT ${STREET_COLUMNS}
    FROM address_street street
    JOIN address_city city ON city.id = street.city_id
    WHERE street.name_key = ANY(${nameKeys})
    ORDER BY
      length(street.name_key) DESC,
      word_similarity(normalize_search_text(city.name), ${typedText}) DESC,
      city.name, street.postcode
    LIMIT ${limit}`.execute(database);
  return rows;
}

export function listHouses(
  database: Database,
  streetIds: string[],
): Promise<(House & { streetId: string })[]> {
  return database
    .selectFrom("addressHouse")
    .select(["streetId", "number", "numberKey", "lat", "lng"])
    .where(isAnyOf("streetId", streetIds))
    .orderBy("numberKey")
    .orderBy("lat")
    .execute();
}
