import {
  getEnclosingRange,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import { useState } from "react";
import type { TabRoutes } from "../../navigation/routes";
import { useToday } from "../../ui/useNow";
import type { ScheduleGrouping } from "./schedule-rows";

type SchedulePeriod = "week" | "day";

export interface ScheduleView {
  period: SchedulePeriod;
  grouping: ScheduleGrouping;
  search: string;
  date: string;
  range: DateRange;
  includesToday: boolean;
  setPeriod: (period: SchedulePeriod) => void;
  setGrouping: (grouping: ScheduleGrouping) => void;
  setSearch: (search: string) => void;
  /** With undefined, the view follows today, also past midnight. */
  setDate: (date: string | undefined) => void;
  openDay: (date: string) => void;
}

export function useScheduleView(
  params: TabRoutes["ScheduleTab"],
): ScheduleView {
  const today = useToday();
  const [period, setPeriod] = useState<SchedulePeriod>("week");
  const [grouping, setGrouping] = useState<ScheduleGrouping>("cleaner");
  const [search, setSearch] = useState("");
  const [date = today, setDate] = useState(params?.date);

  // The tab stays mounted, so a later navigation to a date arrives as new params.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params?.date !== undefined && params !== appliedParams) {
    setAppliedParams(params);
    setDate(params.date);
  }

  const range =
    period === "week"
      ? getEnclosingRange(date, "week")
      : { from: date, to: date };

  return {
    period,
    grouping,
    search,
    date,
    range,
    includesToday: range.from <= today && today <= range.to,
    setPeriod,
    setGrouping,
    setSearch,
    setDate,
    openDay(newDate) {
      setDate(newDate);
      setPeriod("day");
    },
  };
}
