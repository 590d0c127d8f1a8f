import { MAX_INTERVAL_WEEKS } from "@tidyshift/domain/limits";
import RepeatIcon from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateRow } from "../../../ui/DateRow";
import { FieldError } from "../../../ui/FieldError";
import { ValueRow } from "../../../ui/FieldRow";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { OptionSheet } from "../../../ui/OptionSheet";
import { SwitchRow } from "../../../ui/SwitchRow";
import { spacing } from "../../../ui/tokens";
import { useDisclosure } from "../../../ui/useDisclosure";
import { ChoiceTile } from "../ChoiceTile";
import { describeRepeatInterval } from "../shift-messages";
import { useFormatWeekday } from "../useFormatWeekday";
import type { ShiftFormState } from "./useShiftForm";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Without `isOptional` the shift belongs to a saved series, which cannot be switched off. */
export function RepeatFields({
  form,
  isOptional,
}: {
  form: ShiftFormState;
  isOptional: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const intervalSheet = useDisclosure();
  const { values, errors, changeValues } = form;

  return (
    <View style={styles.section}>
      <ListGroup>
        <View>
          {isOptional ? (
            <SwitchRow
              icon={RepeatIcon}
              title={t("shifts.repeat")}
              value={values.isRepeating}
              onChange={(isRepeating) => changeValues({ isRepeating })}
            />
          ) : (
            <ListRow icon={RepeatIcon} title={t("shifts.repeat")} />
          )}
          {values.isRepeating && <WeekdayField form={form} />}
        </View>
        {values.isRepeating && (
          <ValueRow
            label={t("shifts.frequency")}
            value={describeRepeatInterval(t, values.intervalWeeks)}
            onPress={intervalSheet.open}
          />
        )}
        {values.isRepeating && (
          <DateRow
            label={t("shifts.until")}
            value={values.untilDate}
            error={errors.untilDate?.message}
            onChange={(untilDate) => changeValues({ untilDate })}
          />
        )}
      </ListGroup>
      {intervalSheet.isOpen && (
        <OptionSheet
          title={t("shifts.frequency")}
          options={Array.from({ length: MAX_INTERVAL_WEEKS }, (_, index) => ({
            value: index + 1,
            label: describeRepeatInterval(t, index + 1),
          }))}
          value={values.intervalWeeks}
          onChange={(intervalWeeks) => changeValues({ intervalWeeks })}
          onClose={intervalSheet.close}
        />
      )}
    </View>
  );
}

function WeekdayField({ form }: { form: ShiftFormState }): ReactNode {
  const formatWeekday = useFormatWeekday();
  const { weekdays } = form.values;

  function toggleWeekday(weekday: number): void {
    form.changeValues({
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday].sort(),
    });
  }

  return (
    <View style={styles.weekdayField}>
      <View style={styles.weekdays}>
        {ISO_WEEKDAYS.map((weekday) => (
          <ChoiceTile
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isChecked={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          />
        ))}
      </View>
      <FieldError message={form.errors.weekdays?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  weekdayField: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  weekdays: { flexDirection: "row", gap: spacing.xs },
  weekday: { flex: 1 },
});
