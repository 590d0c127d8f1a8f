// A payload holds the facts as they were when the notification was queued. Instants are ISO 8601 strings.

export interface Recipient {
  type: "member" | "client";
  id: string;
}

export interface CleaningFinishedPayload {
  shiftId: string;
  siteName: string;
  siteAddress: string;
  arrivedAt: string;
  finishedAt: string;
  /** The time that anyone was on site. */
  durationSeconds: number;
  cleanerFirstNames: string[];
}

/** Describes the first of the recipient's `shiftCount` shifts that one operation affected. */
export interface ShiftNoticePayload {
  shiftId: string;
  siteName: string;
  start: string;
  end: string;
  shiftCount: number;
}

export interface ShiftChangedPayload extends ShiftNoticePayload {
  change: "updated" | "canceled" | "restored" | "unassigned";
}

export interface LateClockInPayload {
  shiftId: string;
  siteName: string;
  start: string;
  cleanerNames: string[];
}

export interface DamageReportedPayload {
  damageReportId: string;
  shiftId: string | null;
  siteName: string;
  description: string;
  severity: "low" | "medium" | "high";
  occurredAt: string;
  reporterFirstName: string;
}

export type NotificationMessage =
  | { kind: "invite"; payload: { inviteId: string } }
  | { kind: "shift_assigned"; payload: ShiftNoticePayload }
  | { kind: "shift_changed"; payload: ShiftChangedPayload }
  | { kind: "cleaning_finished"; payload: CleaningFinishedPayload }
  | { kind: "damage_reported"; payload: DamageReportedPayload }
  | { kind: "late_clock_in"; payload: LateClockInPayload };
