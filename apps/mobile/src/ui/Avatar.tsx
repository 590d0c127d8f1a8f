import { getInitials } from "@tidyshift/domain/rules/names";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useIsDarkTheme } from "./theme";
import { avatarColors, radii } from "./tokens";

const TEXT_VARIANTS = {
  32: "captionStrong",
  40: "label",
  48: "headline",
  64: "title2",
} as const;

const HASH_MULTIPLIER = 31;
// A prime, so that the color does not simply repeat with every sixth letter.
const HASH_MODULUS = 37;

/** The color depends only on the initials, so a person looks the same on every screen. */
export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
}): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  const initials = getInitials(name);
  const hash = Array.from(initials).reduce(
    (sum, letter) =>
      (sum * HASH_MULTIPLIER + letter.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  const { light, dark } =
    avatarColors[hash % avatarColors.length] ?? avatarColors[0];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: isDarkTheme ? dark : light,
        },
      ]}
    >
      <Text
        variant={TEXT_VARIANTS[size]}
        allowFontScaling={false}
        style={{ color: isDarkTheme ? light : dark }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
