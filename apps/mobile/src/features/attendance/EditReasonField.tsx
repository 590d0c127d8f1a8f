import CheckIcon from "lucide-react-native/icons/check";
import HistoryIcon from "lucide-react-native/icons/history";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, TextInput, View } from "react-native";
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

interface EditReasonFieldProps {
  presets: string[];
  value: EditReason;
  onChange: (reason: EditReason) => void;
  ref: Ref<TextInput>;
  error: string | undefined;
}

/** A manager's reason for a change: a preset, a note or both. */
export function EditReasonField({
  presets,
  value,
  onChange,
  ref,
  error,
}: EditReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <SectionHeader
        variant="label"
        title={t("attendance.reason")}
        detail={t("common.required")}
      />
      <View role="radiogroup" style={styles.chips}>
        {[...presets, ""].map((preset) => (
          <ReasonChip
            key={preset}
            label={preset || t("attendance.reasons.other")}
            isSelected={preset === value.preset}
            onPress={() => onChange({ ...value, preset })}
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
        error={error}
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
