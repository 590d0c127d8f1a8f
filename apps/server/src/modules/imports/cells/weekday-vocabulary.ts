// Every word is in lower case without diacritics.
import type { Language } from "@tidyshift/domain/languages";

interface WeekdayVocabulary {
  /** From Monday. Any prefix that fits only one of them is also recognized. */
  names: string[];
  /** Other forms, with their ISO weekday. */
  aliases?: Map<string, number>;
  rangeWords: string[];
  ignoredWords: string[];
}

export const WEEKDAY_VOCABULARIES: Record<Language, WeekdayVocabulary> = {
  en: {
    names:
      "mondays tuesdays wednesdays thursdays fridays saturdays sundays".split(
        " ",
      ),
    aliases: new Map([["weds", 3]]),
    rangeWords: ["to", "through", "thru"],
    ignoredWords: ["and", "every", "from"],
  },
  de: {
    names:
      "montags dienstags mittwochs donnerstags freitags samstags sonntags".split(
        " ",
      ),
    aliases: new Map([["sonnabend", 6]]),
    rangeWords: ["bis"],
    ignoredWords: ["und", "u", "jeden", "von"],
  },
  fr: {
    names: "lundis mardis mercredis jeudis vendredis samedis dimanches".split(
      " ",
    ),
    rangeWords: ["a", "au"],
    ignoredWords: ["et", "le", "les", "du"],
  },
  es: {
    names: "lunes martes miercoles jueves viernes sabados domingos".split(" "),
    aliases: new Map(Object.entries({ m: 2, x: 3 })),
    rangeWords: ["a"],
    ignoredWords: ["y", "de", "los"],
  },
  it: {
    names: "lunedi martedi mercoledi giovedi venerdi sabato domenica".split(
      " ",
    ),
    rangeWords: ["a", "al"],
    ignoredWords: ["e", "da", "dal", "il"],
  },
  pt: {
    names: "segundas tercas quartas quintas sextas sabados domingos".split(" "),
    // Monday is "2.ª feira", the second day.
    aliases: new Map(Object.entries({ 2: 1, 3: 2, 4: 3, 5: 4, 6: 5 })),
    rangeWords: ["a"],
    ignoredWords: ["e", "de", "ª"],
  },
  hr: {
    names: "ponedjeljak utorak srijeda cetvrtak petak subota nedjelja".split(
      " ",
    ),
    rangeWords: ["do"],
    ignoredWords: ["i", "od"],
  },
  sl: {
    names: "ponedeljek torek sreda cetrtek petek sobota nedelja".split(" "),
    rangeWords: ["do"],
    ignoredWords: ["in", "od"],
  },
};

export const WEEKDAY_GROUPS = [
  {
    pattern:
      /^(daily|every ?day|taglich|jeden tag|tous les jours|quotidien|diario|todos l?os dias|diariamente|ogni giorno|tutti i giorni|svaki dan|vsak dan|dnevno)$/,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  },
  {
    pattern:
      /^(weekdays|wochentags|en semaine|jours ouvres|entre semana|dias uteis|radni dani|radnim danom|delavniki|ob delavnikih)$/,
    weekdays: [1, 2, 3, 4, 5],
  },
  {
    pattern:
      /^(week-?ends?|wochenende|fi[nm] de semana|fine settimana|vikend)$/,
    weekdays: [6, 7],
  },
];
