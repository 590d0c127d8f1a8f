import type { LineGraphProps } from "@tidyshift/mobile/src/ports/line-graph";
import type { ReactNode } from "react";
import { View } from "react-native";

export function FakeLineGraph({ points }: LineGraphProps): ReactNode {
  return <View aria-label={points.map(({ value }) => value).join()} />;
}
