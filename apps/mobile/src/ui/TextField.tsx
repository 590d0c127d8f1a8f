import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getFieldOutline } from "./field-outline";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";
import { useColors } from "./theme";
import { spacing } from "./tokens";

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          getFieldOutline(colors, { isFocused, hasError: error !== undefined }),
        ]}
      >
        {icon && <Icon icon={icon} />}
        <Input
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
