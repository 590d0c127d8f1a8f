import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { createThemedStyles, useColors } from "./theme";
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, typography } from "./tokens";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The value has no line breaks, but the input grows to show all of it. */
  isWrapping?: boolean;
}

/** The keyboard and autofill settings of each kind of field. */
export const inputKinds = {
  email: {
    inputMode: "email",
    autoCapitalize: "none",
    autoCorrect: false,
    autoComplete: "off",
  },
  phone: { inputMode: "tel", autoComplete: "off" },
  name: { autoCapitalize: "words", autoCorrect: false, autoComplete: "off" },
  amount: { inputMode: "decimal", autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

function getWrappingProps({
  submitBehavior = "blurAndSubmit",
  onChangeText,
}: TextInputProps): TextInputProps {
  return {
    multiline: true,
    scrollEnabled: false,
    submitBehavior,
    // Pasted text can contain line breaks.
    onChangeText: (text) => onChangeText?.(text.replace(/[\r\n]+/g, " ")),
  };
}

/** A TextInput in the theme's font and colors, without a frame. */
export function Input({
  isWrapping = false,
  style,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
      {...(isWrapping && getWrappingProps(props))}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A lineHeight would misplace the text of a single-line input on iOS.
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  wrapping: {
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
}));
