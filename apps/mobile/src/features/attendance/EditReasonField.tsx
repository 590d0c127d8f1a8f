import CheckIcon from "lucide-react-native/icons/check";
import HistoryIcon from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../ui/Icon";
import { IconText } from "../../ui/IconText";
import { pressedStyle } from "../../ui/motion";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useSelectionHaptic } from "../../ui/useSelectionHaptic";
import type { EditReason } from "./entry-form";

type ReasonPreset =
  | "forgotClockIn"
  | "forgotClockOut"
  | "noPhone"
  | "workConfirmed"
  | "noSignal"
  | "duplicate"
  | "notWorked";

interface EditReasonFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  presets: readonly ReasonPreset[];
}

/** A manager's reason for a change: a preset, a note or both. */
export function EditReasonField<Values extends FieldValues, Output>({
  form,
  name,
  presets,
}: EditReasonFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, onChange, ...field },
    fieldState,
  } = useController({ control: form.control, name });
  const value: EditReason = field.value;
  const presetTexts = presets.map((preset) =>
    t(`attendance.reasons.${preset}`),
  );

  function selectPreset(preset: string): void {
    onChange({ ...value, preset });
    if (preset === "") {
      form.setFocus(name);
    }
  }

  return (
    <>
      <SectionHeader
        variant="label"
        title={t("attendance.reason")}
        detail={t("common.required")}
      />
      <View role="radiogroup" style={styles.chips}>
        {[...presetTexts, ""].map((preset) => (
          <ReasonChip
            key={preset}
            label={preset || t("attendance.reasons.other")}
            isSelected={preset === value.preset}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </View>
      <TextField
        label={t("attendance.reason")}
        ref={ref}
        isLabelHidden
        placeholder={t(
          value.preset
            ? "attendance.notePlaceholder"
            : "attendance.reasonPlaceholder",
        )}
        multiline
        value={value.note}
        error={fieldState.error?.message}
        onChangeText={(note) => onChange({ ...value, note })}
        style={styles.note}
      />
      <IconText icon={HistoryIcon}>{t("attendance.loggedHint")}</IconText>
    </>
  );
}

function ReasonChip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const handlePress = useSelectionHaptic(onPress);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selectedChip,
        pressed && pressedStyle,
      ]}
    >
      {isSelected && (
        <Icon icon={CheckIcon} size={16} color="primary" strokeWidth={2.4} />
      )}
      <Text variant="label" color={isSelected ? "primary" : "textPrimary"}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    paddingHorizontal: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  note: { minHeight: 72 },
}));
