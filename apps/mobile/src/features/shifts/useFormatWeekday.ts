import { addDays } from "@tidyshift/domain/rules/calendar";
import { capitalizeText } from "@tidyshift/locales/formatters";
import { useFormatters } from "../../i18n/FormattersProvider";

const REFERENCE_SUNDAY = "2000-01-02";

// European Portuguese has no abbreviated weekday names in CLDR.
const MAX_WEEKDAY_LENGTH = 3;

/** Returns a function that names an ISO weekday in at most three letters, for a row of seven. */
export function useFormatWeekday(): (isoWeekday: number) => string {
  const { formatLocalDate } = useFormatters();

  return (isoWeekday) => {
    const name = formatLocalDate(
      addDays(REFERENCE_SUNDAY, isoWeekday),
      "weekday",
    );
    return capitalizeText(name.replace(".", "").slice(0, MAX_WEEKDAY_LENGTH));
  };
}
