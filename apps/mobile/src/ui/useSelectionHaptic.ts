import { usePorts } from "../ports/ports";

/** Returns a press handler that plays the selection haptic and calls `onSelect`. */
export function useSelectionHaptic(onSelect: () => void): () => void {
  const { haptics } = usePorts();
  return () => {
    haptics.play("selection");
    onSelect();
  };
}
