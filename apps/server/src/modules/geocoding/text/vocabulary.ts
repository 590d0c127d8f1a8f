// Every word here is in the form that normalizeAddressText returns. Stored keys depend on the
// synonyms, street types and particles, so a change to those requires a fresh import.

/**
 * The first word of a group replaces the others. Words that share an abbreviation share a group,
 * even across languages, because the language of an address is unknown.
 */
const SYNONYM_GROUPS = [
  // Street types
  "al allee alley aleja alameda all",
  "av avenue avenida avenija avinguda ave avda avd aven",
  "bd boulevard bulevar blvd boul bld bvd",
  "c calle carrer cesta cl cll",
  "cam camino caminho cmno",
  "cc calcada",
  "ch chemin chaussee che chem",
  "cir circle",
  "cres crescent",
  "cso corso",
  "ct court",
  "ctra carretera crta",
  "estr estrada",
  "fg faubourg fbg",
  "gdns gardens",
  "gta glorieta",
  "hwy highway",
  "imp impasse",
  "lgo largo lg",
  "ln lane",
  "nab nabrezje",
  "pkwy parkway",
  "pl place plaza placa praca piazza plz plza pza pzza pca pc",
  "ple piazzale pzle",
  "po paseo pso",
  "pol poligono",
  "psje pasaje passage pje",
  "r rue rua",
  "rd road",
  "rda ronda",
  "rte route",
  "sq square",
  "str strada",
  "ter terrace",
  "tv travessa travesia trav trva",
  "ul ulica",
  "urb urbanizacion urbanizacao",
  "v via",
  "vle viale",
  "vlo vicolo vic",
  // Titles and given names
  "bgm burgermeister buergermeister",
  "dr drive doctor doktor docteur doutor dottor doktora dott",
  "eng engenheiro",
  "fco francisco",
  "gen general generale generala gral gal",
  "ma maria",
  "mal marechal",
  "ntra nuestra",
  "prof professor profesor professeur profesora",
  "s san sao south",
  "sra senora senhora",
  "st street saint sankt",
  "sta santa",
  "ste sainte",
  "sto santo",
  "sv sveti sveta svete svetog svetoga svetega",
  // Adjectives
  "gr gross grosse grosser grosses",
  "kl klein kleine kleiner kleines",
  "n north",
  "e east",
  "w west",
  "ne northeast",
  "nw northwest",
  "se southeast",
  "sw southwest",
  // Dates in Italian street names
  "4 iv quattro",
  "20 xx venti",
  "24 xxiv ventiquattro",
  "25 xxv venticinque",
];

export const SHORT_FORMS = new Map(
  SYNONYM_GROUPS.flatMap((group) => {
    const [shortForm = "", ...synonyms] = group.split(" ");
    return synonyms.map((synonym) => [synonym, shortForm]);
  }),
);

/** German street types, which are also the end of a compound word. */
export const SUFFIX_SHORT_FORMS: [RegExp, string][] = [
  [/stras{1,2}e$/, "str"],
  [/platz$/, "pl"],
  [/gasse$/, "g"],
  [/allee$/, "al"],
  [/chaussee$/, "ch"],
];

function createWordSet(...lines: string[]): Set<string> {
  return new Set(lines.flatMap((line) => line.split(" ")));
}

/** Short forms of the street types that people omit, as in "Savska 26" for "Savska cesta 26". */
export const OPTIONAL_STREET_TYPES = createWordSet("av c r ul v");

export const PARTICLES = createWordSet(
  "the of d l de du des la le les del el las los da das do dos",
  "di dei dell della delle dello degli der dem den",
);

/** Words that locate a floor, door or unit inside a building. One line per language. */
export const UNIT_WORDS = createWordSet(
  "apartment apt flat floor fl suite ste unit room building bldg level ground first second third basement",
  "og eg ug dg etage stock obergeschoss erdgeschoss dachgeschoss whg wohnung raum zimmer top tur tuer stiege aufgang eingang hinterhaus vorderhaus hh vh links rechts mitte li re",
  "appartement appt app bat batiment escalier porte rdc gauche droite cedex",
  "piso planta puerta pta esc escalera bajo bajos atico entresuelo local oficina bloque portal izq izda izqda izquierda dcha dcho der derecha",
  "piano interno int scala sc terra palazzina",
  "andar esq esquerdo dto dir direito frente rc loja sala bloco fracao",
  "kat stan ulaz prizemlje lokal",
  "nadstropje nadstr nad stanovanje vhod pritlicje",
);

export const ORDINAL_SUFFIXES = createWordSet("st nd rd th er ere eme");
