import { SIGN_IN_CODE_LENGTH } from "@tidyshift/domain/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { getFieldOutline } from "../../ui/field-outline";
import { Text } from "../../ui/Text";
import { createThemedStyles, useColors } from "../../ui/theme";
import { spacing } from "../../ui/tokens";

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One invisible input lies over the boxes, so pasting and the phone's code autofill work. */
export function CodeInput({
  value,
  onChange,
  hasError,
}: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.boxes}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
        const isCurrent = isFocused && index === value.length;
        return (
          <View
            key={index}
            aria-hidden
            style={[
              getFieldOutline(colors, { isFocused: isCurrent, hasError }),
              styles.box,
            ]}
          >
            {isCurrent ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="title1" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            )}
          </View>
        );
      })}
      <TextInput
        aria-label={t("auth.codeLabel")}
        value={value}
        onChangeText={(text) =>
          onChange(text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 0,
  },
  caret: { width: 2, height: 28, backgroundColor: colors.primary },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: {
    position: "absolute",
    inset: 0,
    opacity: 0.02,
    color: colors.transparent,
  },
}));
