import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

/** Secondary text such as "Lumen Offices · Today, 07:47", which wraps between its parts before it wraps within one. */
export function DetailLine({
  parts,
  variant = "bodySmall",
}: {
  parts: string[];
  variant?: "bodySmall" | "caption";
}): ReactNode {
  return (
    <View style={styles.line}>
      {parts.map((part, index) => (
        <Text key={index} variant={variant} color="textSecondary">
          {index < parts.length - 1 ? `${part}\u00A0·\u00A0` : part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap" },
});
