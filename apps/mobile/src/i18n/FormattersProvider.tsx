import type { Company } from "@tidyshift/domain/schemas/companies";
import {
  createFormatters,
  type Formatters,
} from "@tidyshift/locales/formatters";
import { createContext, useMemo, type ReactNode } from "react";
import { usePorts } from "../ports/ports";
import { useRequiredContext } from "../useRequiredContext";
import { findRegionalLocale, useLanguage } from "./language";

const FormattersContext = createContext<Formatters | null>(null);

export function FormattersProvider({
  company: { timezone, currency },
  children,
}: {
  company: Company;
  children: ReactNode;
}): ReactNode {
  const { getDeviceLocale } = usePorts();
  const { language } = useLanguage();
  const formatters = useMemo(() => {
    const deviceLocale = getDeviceLocale();
    return createFormatters({
      language,
      timezone,
      currency,
      locale: findRegionalLocale(language, deviceLocale),
      uses24HourClock: deviceLocale.uses24HourClock,
    });
  }, [getDeviceLocale, language, timezone, currency]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Formats in the user's language, and in the company's time zone and currency. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "FormattersProvider");
}
