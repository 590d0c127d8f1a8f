import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { canClockIn, getOwnStatus } from "../my-schedule/own-schedule";
import { ReportDamageRow } from "./ReportDamageRow";

/** Says what became of the user's part in the shift. Renders nothing while it still lies ahead of them. */
export function OwnStatusBanner({
  shift,
  absence,
  now,
}: {
  shift: Shift;
  absence: Absence | undefined;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shiftId = shift.id;

  if (absence) {
    return (
      <Banner
        tone="neutral"
        icon={CalendarOffIcon}
        title={t("myShift.absentTitle")}
        message={t("myShift.absentMessage")}
      />
    );
  }
  switch (getOwnStatus(shift, now)) {
    case "canceled":
      return (
        <Banner
          tone="neutral"
          icon={BanIcon}
          title={t("myShift.canceledTitle")}
          message={t("myShift.canceledMessage")}
        />
      );
    case "missed":
      return (
        <Banner
          tone="warning"
          icon={CircleXIcon}
          title={t("myShift.missedTitle")}
          message={t("myShift.missedMessage")}
        />
      );
    case "completed":
      return (
        <ListGroup inset="icon">
          <ListRow
            icon={CircleCheckIcon}
            iconColor="primary"
            title={t("myShift.seeSummary")}
            onPress={() => navigation.navigate("ShiftFinished", { shiftId })}
          />
          {canClockIn(shift, now) && <ReportDamageRow shiftId={shiftId} />}
        </ListGroup>
      );
    default:
      return null;
  }
}
