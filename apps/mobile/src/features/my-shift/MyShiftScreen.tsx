import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { CLOCK_UPDATE_SECONDS } from "../../ui/useNow";
import { useDeviceLocation } from "../location/DeviceLocationProvider";
import {
  canClockIn,
  findAbsence,
  findOpenEntry,
  listCountedEntries,
  type OwnSchedule,
} from "../my-schedule/own-schedule";
import { useServerNow } from "../my-schedule/server-time";
import { LocationAccessView } from "./LocationAccessView";
import { OwnShiftLoader } from "./OwnShiftLoader";
import { PlannedShiftView } from "./PlannedShiftView";
import { RunningShiftView } from "./RunningShiftView";

const CROSS_FADE_MILLISECONDS = 320;

export function MyShiftScreen({ route }: ScreenProps<"MyShift">): ReactNode {
  return (
    <OwnShiftLoader shiftId={route.params.shiftId}>
      {(shift, schedule) => <MyShift shift={shift} schedule={schedule} />}
    </OwnShiftLoader>
  );
}

/** Opens the reason screen when the server finds a clock-in outside a geofence that the phone thought it was in. */
function useReasonPrompt(shift: Shift): void {
  const shiftId = shift.id;
  const navigation = useStackNavigation();
  const event = useOutboxState().rejectedEvents.find(
    (rejection) =>
      rejection.event.shiftId === shiftId &&
      rejection.errorCode === "reason_required",
  )?.event;
  const hasClockedInSince =
    event !== undefined &&
    listCountedEntries(shift).some(
      ({ clockInAt, clockOutAt }) =>
        clockOutAt === null ||
        getSecondsBetween(event.occurredAt, clockInAt) >= 0,
    );
  useEffect(() => {
    if (event?.type === "clockIn" && !hasClockedInSince) {
      navigation.navigate("ClockInReason", {
        shiftId,
        position: event.position,
        rejectedEventId: event.id,
      });
    }
  }, [event, hasClockedInSince, navigation, shiftId]);
}

function MyShift({
  shift,
  schedule,
}: {
  shift: Shift;
  schedule: OwnSchedule;
}): ReactNode {
  const { timezone } = useMembership().company;
  const [hasTriedClockIn, setHasTriedClockIn] = useState(false);
  const { access } = useDeviceLocation();
  const now = useServerNow(CLOCK_UPDATE_SECONDS);
  const site = schedule.sites.find(({ id }) => id === shift.siteId);
  const openEntry = findOpenEntry(shift);
  useReasonPrompt(shift);

  if (openEntry) {
    return (
      <Animated.View
        entering={FadeIn.duration(CROSS_FADE_MILLISECONDS)}
        style={StyleSheet.absoluteFill}
      >
        <RunningShiftView
          shift={shift}
          timeEntry={openEntry}
          site={site}
          now={now}
        />
      </Animated.View>
    );
  }
  // The explanation would hide the summary and Report damage of a finished shift, and the notice of an absence.
  const isClockInExpected =
    listCountedEntries(shift).length === 0 &&
    findAbsence(schedule, shift, timezone) === undefined;
  if (
    (isClockInExpected || hasTriedClockIn) &&
    canClockIn(shift, now) &&
    access !== undefined &&
    access !== "granted" &&
    access !== "undetermined"
  ) {
    return <LocationAccessView shift={shift} site={site} access={access} />;
  }
  return (
    <PlannedShiftView
      shift={shift}
      site={site}
      now={now}
      schedule={schedule}
      onClockInSettled={() => setHasTriedClockIn(true)}
    />
  );
}
