import type { Membership } from "@tidyshift/domain/schemas/account";
import type { NotificationKind } from "@tidyshift/domain/schemas/notifications";

const CLEANER_KINDS: NotificationKind[] = ["shift_assigned", "shift_changed"];
// Owners and managers can work shifts too.
const MANAGER_KINDS: NotificationKind[] = [
  "late_clock_in",
  "sick_reported",
  "damage_reported",
  "cleaning_finished",
  ...CLEANER_KINDS,
];

export const NOTIFICATION_KINDS_BY_ROLE: Record<
  Membership["role"],
  NotificationKind[]
> = {
  owner: MANAGER_KINDS,
  manager: MANAGER_KINDS,
  cleaner: CLEANER_KINDS,
  client: ["cleaning_finished", "damage_reported"],
};
