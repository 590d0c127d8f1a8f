import {
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import { updateFlags } from "@tidyshift/domain/rules/time-entry-flags";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type {
  TimeEntry,
  TimeEntryFlag,
} from "@tidyshift/domain/schemas/time-entries";
import { formatDuration, type Formatters } from "@tidyshift/locales/formatters";
import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import ClockAlertIcon from "lucide-react-native/icons/clock-alert";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import LocateOffIcon from "lucide-react-native/icons/locate-off";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import PencilIcon from "lucide-react-native/icons/pencil";
import ShieldAlertIcon from "lucide-react-native/icons/shield-alert";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import TimerOffIcon from "lucide-react-native/icons/timer-off";
import { type Tone } from "../../ui/tokens";

export const STATUS_STYLES = {
  pending: { icon: HourglassIcon, tone: "warning" },
  voided: { icon: BanIcon, tone: "neutral" },
} as const;

export const FLAG_STYLES: Record<
  TimeEntryFlag,
  { icon: LucideIcon; tone: Tone }
> = {
  outside_fence: { icon: MapPinOffIcon, tone: "warning" },
  no_location: { icon: LocateOffIcon, tone: "warning" },
  no_site_pin: { icon: MapPinIcon, tone: "neutral" },
  mock_location: { icon: ShieldAlertIcon, tone: "danger" },
  late: { icon: ClockAlertIcon, tone: "warning" },
  schedule_conflict: { icon: CircleAlertIcon, tone: "danger" },
  clock_out_outside_fence: { icon: MapPinOffIcon, tone: "warning" },
  clock_skew: { icon: SmartphoneIcon, tone: "warning" },
  device_time_rejected: { icon: CalendarClockIcon, tone: "warning" },
  auto_closed: { icon: TimerOffIcon, tone: "danger" },
  manual: { icon: PencilIcon, tone: "neutral" },
};

/** The optional fields add a distance or a delay to a flag, and the "Offline" and "Edited" chips. */
export type FlaggedEntry = Pick<TimeEntry, "status" | "flags"> &
  Partial<
    Pick<
      AttendanceEntry,
      | "clockInAt"
      | "shiftStart"
      | "clockInDistanceMeters"
      | "clockOutDistanceMeters"
      | "offlineQueued"
      | "editedBy"
    >
  >;

function formatFlagDetail(
  flag: TimeEntryFlag,
  entry: FlaggedEntry,
  { formatDistance }: Formatters,
): string | undefined {
  if (flag === "outside_fence" && entry.clockInDistanceMeters) {
    return formatDistance(entry.clockInDistanceMeters);
  }
  if (flag === "clock_out_outside_fence" && entry.clockOutDistanceMeters) {
    return formatDistance(entry.clockOutDistanceMeters);
  }
  if (flag === "late" && entry.shiftStart && entry.clockInAt) {
    const delaySeconds = getSecondsBetween(entry.shiftStart, entry.clockInAt);
    return delaySeconds >= MINUTE_SECONDS
      ? formatDuration(delaySeconds)
      : undefined;
  }
  return undefined;
}

export function formatFlagLabel(
  t: TFunction,
  formatters: Formatters,
  flag: TimeEntryFlag,
  entry: FlaggedEntry,
): string {
  const name = t(`attendance.flags.${flag}`);
  const detail = formatFlagDetail(flag, entry, formatters);
  return detail === undefined ? name : `${name} · ${detail}`;
}

/** Omits `outside_fence` beside `no_location`: nobody knows where that clock-in was. */
export function listVisibleFlags(flags: TimeEntryFlag[]): TimeEntryFlag[] {
  return flags.includes("no_location")
    ? updateFlags(flags, { outside_fence: false })
    : flags;
}
