import type { ObservableValue } from "@tidyshift/fakes/mobile/observable-value";
import { useSyncExternalStore } from "react";

export function useObservableValue<Value>(
  observable: ObservableValue<Value>,
): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
