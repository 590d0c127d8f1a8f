import { expect } from "vitest";
import { geocodeAddress, importAddresses } from "../../support/address-files";
import { test } from "../../support/server-test";

const TYPED_ADDRESSES_BY_ROW = {
  "Miller Street,21B,NW1 6XE,London": [
    "21b Miller St., London NW1 6XE, UK",
    "Flat 3, 21B Miller Street, nw16xe",
    "21B Miller Street, 3rd floor, Londres, Royaume-Uni",
  ],
  "North 5th Avenue,1600,62701-1234,Springfield": [
    "1600 N 5th Ave #12, Springfield, IL 62701",
  ],
  "Müllerstraße,12 A,60311,Frankfurt am Main": [
    "MUELLERSTRASSE 12A FRANKFURT",
    "Müller-Str.12a, 2. OG links, D-60311 Frankfurt am Main, Njemačka",
    "Studio 54, Mullerstr. Nr. 12 a, 60311 Frankfurt-Altstadt",
    "Lumen GmbH\nMüllerstraße\u00a012a\n60311 Frankfurt",
    "12a, Müllerstraße 3. Stock, Frankfurt",
  ],
  "Lindengasse,4-6,1070,Wien": [
    "1070 Wien, Lindeng. 4–6/2/14",
    "Lindengasse 6 Top 3, Beč",
  ],
  "Rue de l'Église,7 bis,42000,Saint-Étienne": [
    "7bis r. de l’eglise st etienne",
    "7 bis, rue de l'Église 3e étage, 42000 Saint-Étienne Cedex 1, France",
  ],
  "Boulevard du 8 Mai 1945,30,69008,Lyon": ["30 bd du 8 mai 1945 69008 lyon"],
  "Calle de María Muñoz,9,06008,Badajoz": [
    "C/ Mª Munoz, nº 9, 3º B, Badajoz (Badajoz), España",
    "Maria Muñoz 9 2ºizq 6008 Badajoz",
  ],
  "Piazza XX Settembre,5/A,00187,Roma": [
    "P.zza 20 Settembre n. 5a, int. 4, 00187 Roma (RM)",
  ],
  "Rua de São Tomé,18,1100-563,Lisboa": [
    "R. S. Tome, n.º 18, 2.º Esq., 1100-563 Lisboa",
    "Rua de Sao Tome 18 r/c 1100 Lisbon Portugal",
  ],
  "Savska cesta,12/1,10000,Zagreb": [
    "Savska c. 12/1, 10 000 Zagreb",
    "Zagreb, Savska 12/1",
  ],
  "Ulica Ivana Đikića,3,10000,Zagreb": [
    "ul. ivana djikica br. 3 zagreb hrvatska",
    "Ivana Dikica 3/II, Zagreb",
    "Ivana Đikića 3, II. kat, HR-10000 Zagreb",
  ],
  "Trg svetega Petra,2a,6000,Koper - Capodistria": [
    "Trg sv. Petra št. 2 a, 1. nadstropje, Koper, Slovenija",
  ],
};

test.for(
  Object.entries(TYPED_ADDRESSES_BY_ROW).flatMap(([row, addresses]) =>
    addresses.map((address) => [address, row]),
  ),
)("pins %j", async ([address, row], { server }) => {
  const [position] = await importAddresses(server, [row]);

  expect(await geocodeAddress(server, address)).toEqual({
    match: position,
    suggestions: [],
  });
});
