import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { formatDuration } from "@tidyshift/locales/formatters";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import RouteIcon from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldError } from "../../ui/FieldError";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { OptionSheet } from "../../ui/OptionSheet";
import { SectionHeader } from "../../ui/SectionHeader";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { TimeField } from "../../ui/TimeField";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import type { CompanyFormValues } from "./useCompanyForm";

interface WorkingTimeFieldsProps {
  control: Control<CompanyFormValues>;
}

const TRAVEL_MINUTES_OPTIONS = [0, 15, 30, 45, 60, 90, 120, 180];

/** The rules by which timesheets count breaks, travel and night hours. */
export function WorkingTimeFields({
  control,
}: WorkingTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: breaks } = useController({
    control,
    name: "breaksCountAsWork",
  });
  const { field: travel } = useController({
    control,
    name: "maxTravelMinutes",
  });
  const travelSheet = useDisclosure();

  function formatTravelLimit(minutes: number): string {
    return minutes === 0
      ? t("settings.travelOff")
      : t("settings.travelLimit", {
          duration: formatDuration(minutes * MINUTE_SECONDS),
        });
  }

  return (
    <>
      <SectionHeader title={t("settings.workingTime")} />
      <ListGroup inset="icon">
        <SwitchRow
          icon={CoffeeIcon}
          title={t("settings.breaksCountAsWork")}
          value={breaks.value}
          onChange={breaks.onChange}
        />
        <ListRow
          icon={RouteIcon}
          title={t("settings.travel")}
          value={formatTravelLimit(travel.value)}
          onPress={travelSheet.open}
        />
      </ListGroup>
      <Text variant="bodySmall" color="textSecondary">
        {t("settings.travelHint")}
      </Text>
      <NightHoursFields control={control} />
      {travelSheet.isOpen && (
        <OptionSheet
          title={t("settings.travel")}
          options={TRAVEL_MINUTES_OPTIONS.map((minutes) => ({
            value: minutes,
            label: formatTravelLimit(minutes),
          }))}
          value={travel.value}
          onChange={travel.onChange}
          onClose={travelSheet.close}
        />
      )}
    </>
  );
}

function NightHoursFields({ control }: WorkingTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: start } = useController({ control, name: "nightStartTime" });
  const { field: end, fieldState } = useController({
    control,
    name: "nightEndTime",
  });

  return (
    <>
      <SectionHeader title={t("settings.nightHours")} />
      <View style={styles.times}>
        <TimeField
          label={t("period.from")}
          value={start.value}
          onChange={start.onChange}
        />
        <TimeField
          label={t("period.to")}
          value={end.value}
          hasError={fieldState.invalid}
          onChange={end.onChange}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      <Text variant="bodySmall" color="textSecondary">
        {t("settings.nightHoursHint")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", gap: spacing.sm },
});
