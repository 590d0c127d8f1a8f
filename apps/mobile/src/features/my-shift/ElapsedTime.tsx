import { HOUR_SECONDS, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import type { ReactNode } from "react";
import { Text } from "../../ui/Text";
import { useElapsedSeconds } from "../my-schedule/server-time";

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
  timeEntry,
  variant,
}: {
  timeEntry: TimeEntry;
  variant: "display" | "headline";
}): ReactNode {
  const elapsedSeconds = useElapsedSeconds(timeEntry);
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
