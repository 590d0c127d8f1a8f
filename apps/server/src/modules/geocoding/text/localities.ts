import { buildKey } from "./words";

/** Large cities whose name differs between the supported languages. */
const CITY_NAME_GROUPS = [
  "Barcelona Barcelone Barcellona",
  "Berlin Berlino Berlim",
  "Bruxelles Brussel Brussels Bruselas Bruxelas Bruselj",
  "Firenze Florence Florenz Florencia Florença Firenca Firence",
  "Genève Geneva Genf Ginebra Ginevra Genebra Ženeva",
  "Graz Gradec",
  "Hamburg Hambourg Hamburgo Amburgo",
  "Klagenfurt Celovec",
  "Köln Cologne Colonia",
  "Lisboa Lisbon Lissabon Lisbonne Lisbona Lisabon Lizbona",
  "Ljubljana Laibach Lubiana Liubliana",
  "London Londres Londra",
  "Milano Milan Mailand Milão",
  "München Munich Munique",
  "Napoli Naples Neapel Nápoles Napulj Neapelj",
  "Nürnberg Nuremberg Norimberga",
  "Paris Parigi Pariz",
  "Porto Oporto",
  "Rijeka Fiume Reka",
  "Roma Rome Rom Rim",
  "Sevilla Seville Siviglia Sevilha",
  "Torino Turin Turim",
  "Trieste Triest Trst",
  "Venezia Venice Venedig Venise Venecia Veneza Venecija Benetke",
  "Wien Vienna Vienne Viena Beč Dunaj",
  "Zagreb Zagabria Zagrebe",
  "Zürich Zurigo Zurique",
];

const EXONYM_KEYS = new Map(
  CITY_NAME_GROUPS.map((group) => {
    const [localKey, ...exonymKeys] = group.split(" ").map(buildKey);
    return [localKey, exonymKeys];
  }),
);

/** As in "Frankfurt am Main", "Halle (Saale)" and "Potsdam, Stadt". */
const CITY_QUALIFIER = /(?: (?:am|an der|im|in|bei|ob der) | ?[(,]).*/i;
/** As in "Koper - Capodistria" and "Biel/Bienne". */
const BILINGUAL_SEPARATOR = / - |\//;

function buildDistinctKeys(texts: string[]): string[] {
  return [...new Set(texts)].map(buildKey).filter((key) => key !== "");
}

/** The keys of the full name, the name without its qualifier, each half of a bilingual name, and exonyms. */
export function listCityKeys(cityName: string): string[] {
  const shortNames = cityName
    .replace(CITY_QUALIFIER, "")
    .split(BILINGUAL_SEPARATOR);
  return buildDistinctKeys([cityName, ...shortNames]).flatMap((key) => [
    key,
    ...(EXONYM_KEYS.get(key) ?? []),
  ]);
}

/** A Portuguese "1100-148" or an American "20500-0003" is also typed without its extension. */
export function listPostcodeKeys(postcode: string): string[] {
  return buildDistinctKeys([postcode, postcode.replace(/(?<=\d{4})-\d+$/, "")]);
}
