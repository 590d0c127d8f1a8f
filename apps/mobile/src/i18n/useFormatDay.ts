import { addDays } from "@tidyshift/domain/rules/calendar";
import { capitalizeText } from "@tidyshift/locales/formatters";
import { useTranslation } from "react-i18next";
import { useToday } from "../ui/useNow";
import { useFormatters } from "./FormattersProvider";

/** Returns a function that gives "Today", "Tomorrow" or "Yesterday" for a local date, and otherwise "Wed 13 Jan". */
export function useFormatDay(): (localDate: string) => string {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const namesByDate = {
    [addDays(today, -1)]: t("common.yesterday"),
    [today]: t("common.today"),
    [addDays(today, 1)]: t("common.tomorrow"),
  };
  return (localDate) => {
    const isThisYear = localDate.startsWith(today.slice(0, 4));
    return (
      namesByDate[localDate] ??
      capitalizeText(
        formatLocalDate(localDate, isThisYear ? "short" : "medium"),
      )
    );
  };
}
