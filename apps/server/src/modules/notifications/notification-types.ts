// A payload holds the facts as they were when the notification was queued. Instants are ISO 8601 strings.

export const RECIPIENT_TYPES = ["member", "client"] as const;

export interface Recipient {
  type: (typeof RECIPIENT_TYPES)[number];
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

export interface SickReportedPayload {
  absenceId: string;
  memberName: string;
  /** Local dates, both inclusive. */
  from: string;
  to: string;
  uncoveredShiftCount: number;
}

/** A notice goes by push or email and can be turned off. To add a kind, see docs/notifications.md. */
export type NoticeMessage =
  | { kind: "shift_assigned"; payload: ShiftNoticePayload }
  | { kind: "shift_changed"; payload: ShiftChangedPayload }
  | { kind: "cleaning_finished"; payload: CleaningFinishedPayload }
  | { kind: "damage_reported"; payload: DamageReportedPayload }
  | { kind: "late_clock_in"; payload: LateClockInPayload }
  | { kind: "sick_reported"; payload: SickReportedPayload };

interface InvitePayload {
  inviteId: string;
  email: string;
}

/** An invite shares the queue, but always goes by email. */
export type NotificationMessage =
  NoticeMessage | { kind: "invite"; payload: InvitePayload };
