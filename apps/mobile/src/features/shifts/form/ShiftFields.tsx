import { useIsFocused } from "@react-navigation/native";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import {
  isOvernight,
  toShiftInterval,
} from "@tidyshift/domain/rules/shift-times";
import { formatDuration } from "@tidyshift/locales/formatters";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { useStackNavigation } from "../../../navigation/routes";
import { Button } from "../../../ui/Button";
import { DateRow } from "../../../ui/DateRow";
import { FieldError } from "../../../ui/FieldError";
import { ValueRow } from "../../../ui/FieldRow";
import { ListGroup } from "../../../ui/ListGroup";
import { TimeField } from "../../../ui/TimeField";
import { spacing } from "../../../ui/tokens";
import { useDisclosure } from "../../../ui/useDisclosure";
import { SitePickerSheet } from "../SitePickerSheet";
import { CleanersField } from "./CleanersField";
import type { ShiftFormState } from "./useShiftForm";

interface ShiftFieldsProps {
  form: ShiftFormState;
  shiftId: string | undefined;
  /** A started shift keeps its site and start. */
  isStarted: boolean;
}

export function ShiftFields({
  form,
  shiftId,
  isStarted,
}: ShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, formatLocalTime } = useFormatters();
  const { timezone } = useMembership().company;
  const { values, errors, overlap, changeValues } = form;
  const { start, end } = toShiftInterval(values, timezone);

  return (
    <>
      <ListGroup>
        {isStarted ? (
          <ValueRow label={t("shifts.site")} value={values.site?.name} />
        ) : (
          <SiteField form={form} />
        )}
        <CleanersField form={form} shiftId={shiftId} />
        {isStarted ? (
          <ValueRow
            label={t("shifts.start")}
            value={`${formatLocalDate(values.date, "short")}, ${formatLocalTime(values.startTime)}`}
          />
        ) : (
          <DateRow
            label={t("shifts.date")}
            value={values.date}
            error={errors.date?.message}
            onChange={(date) => changeValues({ date })}
          />
        )}
      </ListGroup>
      <View style={styles.times}>
        {!isStarted && (
          <TimeField
            label={t("shifts.start")}
            value={values.startTime}
            hasError={overlap !== undefined}
            onChange={(startTime) => changeValues({ startTime })}
          />
        )}
        <TimeField
          label={t("shifts.end")}
          note={
            isOvernight(values)
              ? t("shifts.nextDay")
              : formatDuration(getSecondsBetween(start, end))
          }
          value={values.endTime}
          hasError={errors.endTime !== undefined}
          onChange={(endTime) => changeValues({ endTime })}
        />
      </View>
      <FieldError message={errors.endTime?.message} />
    </>
  );
}

function SiteField({ form }: { form: ShiftFormState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const picker = useDisclosure();
  const { site } = form.values;
  // The picker is hidden while the site form is open, and then returns with the new site listed.
  const isFocused = useIsFocused();

  return (
    <>
      <ValueRow
        label={t("shifts.site")}
        value={site?.name}
        error={form.errors.site?.message}
        onPress={picker.open}
      />
      {picker.isOpen && isFocused && (
        <SitePickerSheet
          selectedId={site?.id}
          onSelect={({ id, name }) => form.changeValues({ site: { id, name } })}
          onClose={picker.close}
          footer={
            <Button
              label={t("clients.addSite")}
              icon={PlusIcon}
              variant="neutral"
              onPress={() => navigation.navigate("SiteForm")}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.xs },
});
