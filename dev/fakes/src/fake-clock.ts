import { addSeconds, type Instant } from "@tidyshift/domain/rules/instants";

/** A clock that moves only when told to. It serves as the Clock port of both the server and the app. */
export interface FakeClock {
  now: () => Date;
  setTime: (instant: Instant) => void;
  advanceSeconds: (seconds: number) => void;
}

export function createFakeClock(initialTime: Instant): FakeClock {
  let currentTime = new Date(initialTime);
  return {
    now: () => new Date(currentTime),
    setTime(instant) {
      currentTime = new Date(instant);
    },
    advanceSeconds(seconds) {
      currentTime = addSeconds(currentTime, seconds);
    },
  };
}
