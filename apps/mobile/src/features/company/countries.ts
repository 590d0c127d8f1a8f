import type { Language } from "@tidyshift/domain/languages";
import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import hr from "i18n-iso-countries/langs/hr.json";
import it from "i18n-iso-countries/langs/it.json";
import pt from "i18n-iso-countries/langs/pt.json";
import sl from "i18n-iso-countries/langs/sl.json";
import type { SheetOption } from "../../ui/OptionSheet";

interface CountryCatalog {
  /** Keyed by ISO 3166 code. Of several names, the first is the usual one. */
  countries: Record<string, string | string[]>;
}

// Hermes has no Intl.DisplayNames.
const CATALOGS: Record<Language, CountryCatalog> = {
  en,
  de,
  fr,
  es,
  it,
  pt,
  hr,
  sl,
};

export function formatCountryName(country: string, language: Language): string {
  const [name = country] = [CATALOGS[language].countries[country]].flat();
  return name;
}

export function listCountryOptions(language: Language): SheetOption<string>[] {
  const collator = new Intl.Collator(language);
  return Object.keys(CATALOGS[language].countries)
    .map((country) => ({
      value: country,
      label: formatCountryName(country, language),
    }))
    .sort((first, second) => collator.compare(first.label, second.label));
}
