import type { ReactNode } from "react";

export function BrowserLineGraph(): ReactNode {
  return null;
}
