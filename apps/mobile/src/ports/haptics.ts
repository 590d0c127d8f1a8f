type HapticKind = "selection" | "success" | "warning" | "error";

export interface Haptics {
  play: (kind: HapticKind) => void;
}
