import type { AbsencePeriod } from "@tidyshift/domain/schemas/schedule";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { pressedStyle } from "../../ui/motion";
import type { ScheduleRow } from "./schedule-rows";

interface AbsenceSlotProps {
  row: ScheduleRow;
  absence: AbsencePeriod;
  date: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** One day of an absence. It opens that absence. */
export function AbsenceSlot({
  row,
  absence,
  date,
  style,
  children,
}: AbsenceSlotProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatLocalDate } = useFormatters();

  return (
    <Pressable
      role="button"
      aria-label={[
        row.name,
        formatLocalDate(date, "short"),
        t(`shifts.absence.${absence.kind}`),
      ].join(", ")}
      onPress={() =>
        navigation.navigate("AbsenceForm", { absenceId: absence.id })
      }
      style={({ pressed }) => [style, pressed && pressedStyle]}
    >
      {children}
    </Pressable>
  );
}
