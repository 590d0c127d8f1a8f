import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LineGraph } from "react-native-graph";
import type { LineGraphProps } from "../ports/line-graph";
import { useColors } from "../ui/theme";

export function NativeLineGraph({ points }: LineGraphProps): ReactNode {
  const colors = useColors();
  return (
    <LineGraph
      animated
      points={points}
      color={colors.primary}
      style={StyleSheet.absoluteFill}
    />
  );
}
