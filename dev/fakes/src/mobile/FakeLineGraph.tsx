import type { LineGraphProps } from "@tidyshift/mobile/src/ports/line-graph";
import type { ReactNode } from "react";
import { View } from "react-native";

export function FakeLineGraph({ values }: LineGraphProps): ReactNode {
  return <View aria-label={`Curve: ${values.join(", ")}`} />;
}
