import { addDays } from "@tidyshift/domain/rules/calendar";
import type { Dashboard } from "@tidyshift/domain/schemas/dashboard";
import MoonIcon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { TextLink } from "../../ui/TextLink";
import { ShiftRow } from "../shifts/ShiftRow";
import { NoShiftsToday } from "./NoShiftsToday";

const MAX_LISTED_SHIFTS = 10;

export function TodayShiftsSection({
  dashboard: { date, progress, overnightShiftCount, shifts },
}: {
  dashboard: Dashboard;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatters();
  const listedShifts = shifts.items
    .filter(({ status }) => status !== "canceled")
    .slice(0, MAX_LISTED_SHIFTS);
  if (progress.totalCount + overnightShiftCount === 0) {
    return <NoShiftsToday />;
  }

  return (
    <>
      <SectionHeader title={t("dashboard.todayShifts")}>
        {progress.totalCount > 1 && (
          <TextLink
            label={t("dashboard.seeAll", {
              total: formatNumber(progress.totalCount),
            })}
            onPress={() => navigation.navigate("TodayShifts")}
          />
        )}
      </SectionHeader>
      <ListGroup inset="avatar">
        {overnightShiftCount > 0 && (
          <ListRow
            leading={<IconTile icon={MoonIcon} />}
            title={t("dashboard.overnightTitle")}
            subtitle={t("shifts.count", {
              count: overnightShiftCount,
            })}
            onPress={() =>
              navigation.navigate("Tabs", {
                screen: "ScheduleTab",
                params: { date: addDays(date, -1) },
              })
            }
          />
        )}
        {listedShifts.map((shift) => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
      </ListGroup>
    </>
  );
}
