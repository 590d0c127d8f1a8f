import { StackActions, type NavigationAction } from "@react-navigation/native";
import type { Membership } from "@tidyshift/domain/schemas/account";
import type { PushData } from "@tidyshift/domain/schemas/notifications";
import type { StackRoutes } from "../../navigation/routes";
import { NOTIFICATION_KINDS_BY_ROLE } from "./notification-kinds";

/** Pushing keeps the current screen and its edits, even if it has the same name. */
function pushScreen<Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

/** Returns null if `role` has no screen for the message, as after a change of role. */
export function findPushAction(
  { kind, shiftId, damageReportId, absenceId }: PushData,
  role: Membership["role"],
): NavigationAction | null {
  if (!NOTIFICATION_KINDS_BY_ROLE[role].includes(kind)) {
    return null;
  }
  if (damageReportId !== undefined) {
    return pushScreen(
      role === "client" ? "PortalDamageReport" : "DamageReportDetail",
      { damageReportId },
    );
  }
  if (absenceId !== undefined) {
    return pushScreen("FindCover", { absenceId });
  }
  if (kind === "shift_assigned" || kind === "shift_changed") {
    // A message about a shift that was taken from the member has no shiftId.
    const scheduleAction =
      role === "cleaner"
        ? StackActions.popTo("Tabs", { screen: "MyScheduleTab" })
        : pushScreen("MySchedule");
    return shiftId === undefined
      ? scheduleAction
      : pushScreen("MyShift", { shiftId });
  }
  return shiftId === undefined
    ? null
    : pushScreen(role === "client" ? "PortalVisit" : "ShiftOverview", {
        shiftId,
      });
}
