import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FieldError } from "./FieldError";
import { Chevron } from "./ListRow";
import { PressableRow } from "./PressableRow";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing } from "./tokens";

const LABEL_COLUMN_WIDTH = 96;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <PressableRow onPress={onPress} style={styles.row}>
        <Text
          variant="bodySmall"
          color={error === undefined ? "textSecondary" : "danger"}
          style={[
            styles.label,
            { minWidth: LABEL_COLUMN_WIDTH * Math.min(fontScale, 1.3) },
          ]}
        >
          {label}
        </Text>
        <View style={styles.value}>{children}</View>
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

/** A FieldRow that shows text. While `value` is undefined it shows a prompt to choose one. */
export function ValueRow({
  value,
  ...props
}: Omit<FieldRowProps, "children"> & { value: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow {...props}>
      <Text
        color={value === undefined ? "textSecondary" : "textPrimary"}
        style={styles.valueText}
      >
        {value ?? t("common.choose")}
      </Text>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
  label: { maxWidth: "45%", paddingVertical: spacing.xs },
  value: { flex: 1 },
  valueText: { paddingVertical: spacing.md },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
