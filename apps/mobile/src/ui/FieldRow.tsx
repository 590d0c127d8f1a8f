import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FieldError } from "./FieldError";
import { Chevron } from "./ListRow";
import { PressableRow } from "./PressableRow";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing } from "./tokens";

const LABEL_COLUMN_WIDTH = 96;
// Below this window width at font scale 1, an email address does not fit beside its label.
const MIN_TWO_COLUMN_WIDTH = 340;

interface FieldRowProps {
  label: string;
  error?: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A labelled row of a form's ListGroup. With `onPress` it opens a picker and shows a chevron. */
export function FieldRow({
  label,
  error,
  onPress,
  children,
}: FieldRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <View>
      <PressableRow onPress={onPress} style={styles.row}>
        <View style={[styles.content, !isStacked && styles.columns]}>
          <Text
            variant="bodySmall"
            color={error === undefined ? "textSecondary" : "danger"}
            style={
              isStacked
                ? styles.stackedLabel
                : [
                    styles.columnLabel,
                    { minWidth: LABEL_COLUMN_WIDTH * fontScale },
                  ]
            }
          >
            {label}
          </Text>
          <View style={[styles.value, !isStacked && styles.content]}>
            {children}
          </View>
        </View>
        {onPress && <Chevron />}
      </PressableRow>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

interface ValueRowProps extends Omit<FieldRowProps, "children"> {
  value: string | undefined;
  /** Shown while `value` is undefined. Defaults to a prompt to choose one. */
  placeholder?: string;
}

/** A FieldRow that shows text. */
export function ValueRow({
  value,
  placeholder,
  ...props
}: ValueRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow {...props}>
      <Text
        color={value === undefined ? "textSecondary" : "textPrimary"}
        style={styles.valueText}
      >
        {value ?? placeholder ?? t("common.choose")}
      </Text>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
  content: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  columnLabel: { maxWidth: "45%", paddingVertical: spacing.xs },
  // The negative margin takes up part of the value's own padding.
  stackedLabel: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  value: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  valueText: { paddingVertical: spacing.md },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
