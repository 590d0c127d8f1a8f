import type { ReactNode } from "react";
import { CallOfficeButton } from "./CallOfficeButton";

/** The ways to reach the office, below the user's shifts. */
export function OfficeActions(): ReactNode {
  return <CallOfficeButton />;
}
