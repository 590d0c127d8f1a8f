import {
  addMonths,
  getEnclosingRange,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import { capitalizeText } from "@tidyshift/locales/formatters";
import { useState } from "react";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useToday } from "../../ui/useNow";

export interface MonthSelection {
  range: DateRange;
  /** "January 2027" */
  label: string;
  stepMonth: (step: number) => void;
}

/** Starts at the month of `initialDate`, by default the current one. */
export function useMonthSelection(initialDate?: string): MonthSelection {
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const range = getEnclosingRange(selectedDate ?? today, "month");

  return {
    range,
    label: capitalizeText(formatLocalDate(range.from, "monthYear")),
    stepMonth: (step) => setSelectedDate(addMonths(range.from, step)),
  };
}
