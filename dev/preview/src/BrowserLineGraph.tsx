import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import type { LineGraphProps } from "@tidyshift/mobile/src/ports/line-graph";
import type { ComponentType, ReactNode } from "react";

const SKIA_OPTIONS = { locateFile: (fileName: string) => `/${fileName}` };

async function importLineGraph(): Promise<{
  default: ComponentType<LineGraphProps>;
}> {
  const { NativeLineGraph } =
    await import("@tidyshift/mobile/src/adapters/NativeLineGraph");
  return { default: NativeLineGraph };
}

/** The phone's adapter. In a browser, Skia can be imported only after its WebAssembly module has loaded. */
export function BrowserLineGraph(props: LineGraphProps): ReactNode {
  return (
    <WithSkiaWeb
      opts={SKIA_OPTIONS}
      getComponent={importLineGraph}
      componentProps={props}
    />
  );
}
