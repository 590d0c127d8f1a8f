import type { Localization } from "../../../rendering/localization";
import type { NoticeMessage } from "../notification-types";
import { buildCleaningFinishedNotice } from "./cleaning-finished.notice";
import { buildDamageReportedNotice } from "./damage-reported.notice";
import { buildLateClockInNotice } from "./late-clock-in.notice";
import type { NoticeContent } from "./notice-content";
import { buildShiftNotice } from "./shift.notice";
import { buildSickReportedNotice } from "./sick-reported.notice";

export function buildNotice(
  localization: Localization,
  { kind, payload }: NoticeMessage,
): NoticeContent {
  switch (kind) {
    case "shift_assigned":
      return buildShiftNotice(localization, "assigned", payload);
    case "shift_changed":
      return buildShiftNotice(localization, payload.change, payload);
    case "cleaning_finished":
      return buildCleaningFinishedNotice(localization, payload);
    case "damage_reported":
      return buildDamageReportedNotice(localization, payload);
    case "late_clock_in":
      return buildLateClockInNotice(localization, payload);
    case "sick_reported":
      return buildSickReportedNotice(localization, payload);
  }
}
