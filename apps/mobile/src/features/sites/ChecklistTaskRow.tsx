import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { FieldError } from "../../ui/FieldError";
import { IconButton } from "../../ui/IconButton";
import { Input } from "../../ui/Input";
import { separatorInsets } from "../../ui/ListGroup";
import { PressableRow } from "../../ui/PressableRow";
import { StepNumber } from "../../ui/StepNumber";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/tokens";

interface ChecklistTaskRowProps {
  control: Control<{ tasks: { label: string }[] }>;
  index: number;
  isLast: boolean;
  isReordering: boolean;
  /** Called for the keyboard's return key. */
  onSubmit: () => void;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function ChecklistTaskRow({
  control,
  index,
  isLast,
  isReordering,
  onSubmit,
  onMove,
  onRemove,
}: ChecklistTaskRowProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `tasks.${index}.label` });
  const number = index + 1;

  return (
    <>
      <PressableRow style={styles.row}>
        <StepNumber number={number} />
        <Input
          ref={ref}
          aria-label={t("sites.checklist.task", { number })}
          placeholder={t("sites.checklist.placeholder")}
          value={value}
          onChangeText={onChange}
          isWrapping
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() =>
            value === "" ? Keyboard.dismiss() : onSubmit()
          }
        />
        {isReordering ? (
          <View style={[styles.arrows, index === 0 && styles.firstArrows]}>
            {index > 0 && (
              <IconButton
                icon={ArrowUpIcon}
                label={t("sites.checklist.moveUp", { number })}
                onPress={() => onMove(index - 1)}
              />
            )}
            {!isLast && (
              <IconButton
                icon={ArrowDownIcon}
                label={t("sites.checklist.moveDown", { number })}
                onPress={() => onMove(index + 1)}
              />
            )}
          </View>
        ) : (
          <IconButton
            icon={XIcon}
            label={t("sites.checklist.remove", { number })}
            color="textSecondary"
            onPress={onRemove}
          />
        )}
      </PressableRow>
      {error && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingRight: spacing.xs },
  arrows: { flexDirection: "row", width: 2 * MIN_TOUCH_SIZE },
  firstArrows: { justifyContent: "flex-end" },
  error: {
    paddingLeft: separatorInsets.badge,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
});
