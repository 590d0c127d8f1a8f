import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { Button } from "../../../ui/Button";
import { FieldRow, ValueRow } from "../../../ui/FieldRow";
import { Icon } from "../../../ui/Icon";
import { IconButton } from "../../../ui/IconButton";
import { pressedStyle } from "../../../ui/motion";
import { Text } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { useDisclosure } from "../../../ui/useDisclosure";
import { useSelectionHaptic } from "../../../ui/useSelectionHaptic";
import { CleanerPickerSheet } from "../CleanerPickerSheet";
import { toShiftTimestamps } from "../local-times";
import type { ShiftFormValues } from "./shift-form-values";
import type { ShiftFormState } from "./useShiftForm";

type ChosenCleaner = ShiftFormValues["cleaners"][number];

export function CleanersField({
  form,
  shiftId,
}: {
  form: ShiftFormState;
  shiftId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timezone } = useMembership().company;
  const picker = useDisclosure();
  const { cleaners } = form.values;
  const selectedIds = cleaners.map(({ id }) => id);
  const rowProps = {
    label: t("shifts.cleaners"),
    error: form.errors.cleaners?.message,
  };

  function toggleCleaner({ id, firstName }: ChosenCleaner): void {
    form.changeValues({
      cleaners: selectedIds.includes(id)
        ? cleaners.filter((cleaner) => cleaner.id !== id)
        : [...cleaners, { id, firstName }],
    });
  }

  return (
    <>
      {cleaners.length === 0 ? (
        <ValueRow {...rowProps} value={undefined} onPress={picker.open} />
      ) : (
        <FieldRow {...rowProps}>
          <View style={styles.value}>
            <View style={styles.chips}>
              {cleaners.map((cleaner) => (
                <CleanerChip
                  key={cleaner.id}
                  name={cleaner.firstName}
                  hasOverlap={
                    form.overlap?.details.memberIds.includes(cleaner.id) ??
                    false
                  }
                  onRemove={() => toggleCleaner(cleaner)}
                />
              ))}
            </View>
            <IconButton
              icon={PlusIcon}
              label={t("shifts.chooseCleaners")}
              color="primary"
              onPress={picker.open}
            />
          </View>
        </FieldRow>
      )}
      {picker.isOpen && (
        <CleanerPickerSheet
          title={t("shifts.chooseCleaners")}
          interval={{
            ...toShiftTimestamps(form.values, timezone),
            excludeShiftId: shiftId,
          }}
          role="checkbox"
          selectedIds={selectedIds}
          onPress={toggleCleaner}
          footer={<Button label={t("common.done")} onPress={picker.close} />}
          onClose={picker.close}
        />
      )}
    </>
  );
}

function CleanerChip({
  name,
  hasOverlap,
  onRemove,
}: {
  name: string;
  hasOverlap: boolean;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onRemove);
  const color = hasOverlap ? "danger" : "textPrimary";

  return (
    <Pressable
      role="button"
      aria-label={t("shifts.removeCleaner", { name })}
      hitSlop={spacing.xs}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.chip,
        hasOverlap && styles.overlappingChip,
        pressed && pressedStyle,
      ]}
    >
      {hasOverlap && <Icon icon={CircleAlertIcon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {name}
      </Text>
      <Icon icon={XIcon} size={16} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  value: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.lg,
  },
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    minHeight: 40,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  overlappingChip: { backgroundColor: colors.dangerSubtle },
}));
