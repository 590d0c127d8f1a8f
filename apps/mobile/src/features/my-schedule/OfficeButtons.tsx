import ThermometerIcon from "lucide-react-native/icons/thermometer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { spacing } from "../../ui/tokens";
import { CallOfficeButton } from "./CallOfficeButton";

/** Report sick and Call office. `sickDate` is the first day that the sick report proposes. */
export function OfficeButtons({ sickDate }: { sickDate: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { memberId } = useMembership();
  return (
    <View style={styles.buttons}>
      <Button
        label={t("absences.sick.report")}
        icon={ThermometerIcon}
        variant="neutral"
        size="small"
        style={styles.button}
        onPress={() =>
          navigation.navigate("AbsenceForm", { memberId, date: sickDate })
        }
      />
      <CallOfficeButton style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
