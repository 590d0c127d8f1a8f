import {
  getSecondsBetween,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { ReactNode } from "react";
import { Text } from "../../ui/Text";
import { useNow } from "../../ui/useNow";

function formatElapsedTime(totalSeconds: number): string {
  const minutesAndSeconds = [
    Math.floor(totalSeconds / MINUTE_SECONDS) % 60,
    totalSeconds % MINUTE_SECONDS,
  ];
  return [
    Math.floor(totalSeconds / HOUR_SECONDS),
    ...minutesAndSeconds.map((value) => String(value).padStart(2, "0")),
  ].join(":");
}

/** A ticking timer for a brand surface. Only this component renders on a tick. */
export function ElapsedTime({
  since,
  variant,
}: {
  since: string;
  variant: "display" | "headline";
}): ReactNode {
  const elapsedSeconds = Math.max(
    0,
    Math.floor(getSecondsBetween(since, useNow(1))),
  );
  return (
    <Text
      role="timer"
      variant={variant}
      color="onBrand"
      align="center"
      isTabular
      maxFontSizeMultiplier={1.1}
    >
      {formatElapsedTime(elapsedSeconds)}
    </Text>
  );
}
