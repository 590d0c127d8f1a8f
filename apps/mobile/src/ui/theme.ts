import { StyleSheet, useColorScheme } from "react-native";
import { darkColors, lightColors, type Colors } from "./tokens";

export function useIsDarkTheme(): boolean {
  return useColorScheme() === "dark";
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds one style sheet per theme and returns a hook that picks the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
