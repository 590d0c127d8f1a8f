import { FakeLineGraph } from "@tidyshift/fakes/mobile/FakeLineGraph";
import type { LineGraphProps } from "@tidyshift/mobile/src/ports/line-graph";
import type { ReactNode } from "react";

export function BrowserLineGraph(props: LineGraphProps): ReactNode {
  return <FakeLineGraph {...props} />;
}
