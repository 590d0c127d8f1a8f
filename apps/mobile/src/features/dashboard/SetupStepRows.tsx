import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CheckMark } from "../../ui/CheckRow";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { StepNumber } from "../../ui/StepNumber";
import { Text } from "../../ui/Text";

export function DoneStepRow({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <PressableRow>
      <CheckMark isChecked />
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t("common.done")}
      </Text>
    </PressableRow>
  );
}

interface PendingStepRowProps {
  label: string;
  number: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function PendingStepRow({
  label,
  number,
  isCurrent,
  onPress,
}: PendingStepRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PressableRow onPress={onPress}>
      <StepNumber number={number} isCurrent={isCurrent} />
      <Text variant={isCurrent ? "headline" : "body"} style={styles.label}>
        {label}
      </Text>
      {isCurrent ? (
        <Text variant="label" color="primary">
          {t("dashboard.setup.next")}
        </Text>
      ) : (
        <Chevron />
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
