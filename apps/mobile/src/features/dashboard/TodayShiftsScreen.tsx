import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import type { ScreenProps } from "../../navigation/routes";
import { NavBar } from "../../ui/NavBar";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { useToday } from "../../ui/useNow";
import { ShiftRow } from "../shifts/ShiftRow";
import { useDayShifts } from "./dashboard-queries";
import { NoShiftsToday } from "./NoShiftsToday";

export function TodayShiftsScreen({
  navigation,
}: ScreenProps<"TodayShifts">): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const date = useToday();
  const section = { title: capitalizeText(formatLocalDate(date, "long")) };

  return (
    <Screen>
      <NavBar
        title={t("dashboard.todayShifts")}
        onBack={() => navigation.goBack()}
      />
      <PagedList
        query={useDayShifts(date)}
        errorTitle={t("dashboard.loadError")}
        inset="avatar"
        getSection={() => section}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        empty={<NoShiftsToday />}
      />
    </Screen>
  );
}
