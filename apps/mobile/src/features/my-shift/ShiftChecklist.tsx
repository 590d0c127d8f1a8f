import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import { usePorts } from "../../ports/ports";
import { CheckMark } from "../../ui/CheckRow";
import { ListGroup } from "../../ui/ListGroup";
import { PressableRow } from "../../ui/PressableRow";
import { ProgressBar } from "../../ui/ProgressBar";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";

export function ShiftChecklist({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const queueEvent = useQueueEvent(shift);
  const { checklist } = shift;
  const doneCount = checklist.filter(({ isDone }) => isDone).length;

  function setItemDone(label: string, isDone: boolean): void {
    haptics.play("selection");
    void queueEvent({ type: "checklist", label, isDone });
  }

  return (
    <>
      <SectionHeader
        title={t("myShift.checklist")}
        detail={t("myShift.countOf", {
          number: doneCount,
          total: checklist.length,
        })}
      >
        <ProgressBar fraction={doneCount / checklist.length} width={64} />
      </SectionHeader>
      <ListGroup inset="badge">
        {checklist.map(({ label, isDone }) => (
          <PressableRow
            key={label}
            role="checkbox"
            aria-checked={isDone}
            style={styles.row}
            onPress={() => setItemDone(label, !isDone)}
          >
            <CheckMark isChecked={isDone} />
            <Text
              variant={isDone ? "body" : "headline"}
              color={isDone ? "textSecondary" : "textPrimary"}
            >
              {label}
            </Text>
          </PressableRow>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56 },
});
