import type { Language } from "@tidyshift/domain/languages";
import { capitalizeText } from "@tidyshift/locales/formatters";
import type { SheetOption } from "../../ui/OptionSheet";

const COMMON_CURRENCIES =
  "EUR GBP CHF USD AED AOA ARS AUD BAM BRL CAD CLP COP CZK DKK HUF INR ISK MAD MKD MXN MZN NOK NZD PEN PLN RON RSD SEK SGD TRY UAH XOF ZAR".split(
    " ",
  );

export const DEFAULT_CURRENCY = "EUR";

/** Hermes has no Intl.DisplayNames, so the name and symbol are taken from a formatted amount. */
function getCurrencyText(
  currency: string,
  language: Language,
  currencyDisplay: "name" | "symbol",
): string {
  const options = {
    style: "currency",
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  } as const;
  return new Intl.NumberFormat(language, options)
    .format(1)
    .replace("1", "")
    .trim();
}

/** "Euro (€)" */
export function formatCurrencyName(
  currency: string,
  language: Language,
): string {
  return `${capitalizeText(getCurrencyText(currency, language, "name"))} (${getCurrencyText(currency, language, "symbol")})`;
}

export function listCurrencyOptions(
  selectedCurrency: string,
  language: Language,
): SheetOption<string>[] {
  return [...new Set([selectedCurrency, ...COMMON_CURRENCIES])].map(
    (currency) => ({
      value: currency,
      label: formatCurrencyName(currency, language),
      description: currency,
    }),
  );
}
