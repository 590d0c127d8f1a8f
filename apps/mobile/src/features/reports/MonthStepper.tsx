import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PeriodStepper } from "../../ui/PeriodStepper";
import { spacing } from "../../ui/tokens";
import type { MonthSelection } from "./useMonthSelection";

export function MonthStepper({ month }: { month: MonthSelection }): ReactNode {
  return (
    <View style={styles.stepper}>
      <PeriodStepper label={month.label} onStep={month.stepMonth} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm },
});
