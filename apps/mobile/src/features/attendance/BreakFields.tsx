import { MAX_BREAKS_PER_ENTRY } from "@tidyshift/domain/limits";
import { toLocalTime } from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import {
  toEntryTimestamps,
  type LocalBreak,
  type LocalEntryTimes,
} from "@tidyshift/domain/rules/local-entry-times";
import PlusIcon from "lucide-react-native/icons/plus";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { TimeField } from "../../ui/TimeField";
import { spacing } from "../../ui/tokens";
import { OptionalTimeField } from "./OptionalTimeField";

const DEFAULT_BREAK_SECONDS = 30 * MINUTE_SECONDS;

interface BreakFieldsProps {
  value: LocalEntryTimes;
  onChange: (times: LocalEntryTimes) => void;
}

export function BreakFields({ value, onChange }: BreakFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { clock, generateId } = usePorts();
  const { timezone } = useMembership().company;
  const { breaks } = value;

  /** The new break lies in the middle of the work that follows the last one. */
  function addBreak(): void {
    const timestamps = toEntryTimestamps(value, timezone);
    const workStart = timestamps.breaks.at(-1)?.endAt ?? timestamps.clockInAt;
    const workSeconds = getSecondsBetween(
      workStart,
      timestamps.clockOutAt ?? clock.now(),
    );
    const start = addSeconds(
      workStart,
      Math.max(0, workSeconds - DEFAULT_BREAK_SECONDS) / 2,
    );
    const newBreak = {
      id: generateId(),
      startTime: toLocalTime(start, timezone),
      endTime: toLocalTime(addSeconds(start, DEFAULT_BREAK_SECONDS), timezone),
    };
    onChange({ ...value, breaks: [...breaks, newBreak] });
  }

  function updateBreak(id: string, changes: Partial<LocalBreak>): void {
    onChange({
      ...value,
      breaks: breaks.map((entryBreak) =>
        entryBreak.id === id ? { ...entryBreak, ...changes } : entryBreak,
      ),
    });
  }

  function removeBreak(id: string): void {
    onChange({
      ...value,
      breaks: breaks.filter((entryBreak) => entryBreak.id !== id),
    });
  }

  return (
    <>
      {breaks.map(({ id, startTime, endTime }, index) => (
        <View key={id} style={styles.row}>
          <TimeField
            label={t("attendance.breakStart")}
            value={startTime}
            onChange={(time) => updateBreak(id, { startTime: time })}
          />
          <OptionalTimeField
            label={t("attendance.breakEnd")}
            addLabel={t("attendance.addBreakEnd")}
            value={endTime}
            onChange={(time) => updateBreak(id, { endTime: time })}
          />
          <IconButton
            icon={Trash2Icon}
            label={t("attendance.removeBreak", { number: index + 1 })}
            color="textSecondary"
            onPress={() => removeBreak(id)}
          />
        </View>
      ))}
      {breaks.length < MAX_BREAKS_PER_ENTRY && (
        <Button
          label={t("attendance.addBreak")}
          icon={PlusIcon}
          variant="text"
          size="small"
          onPress={addBreak}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  addButton: {
    alignSelf: "flex-start",
    marginVertical: -spacing.md,
    paddingHorizontal: 0,
  },
});
