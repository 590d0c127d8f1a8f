// Subqueries for a query on `shift`, so that a page of shifts or visits needs no query per row.
import type {
  ProofOfService,
  ShiftRating,
} from "@tidyshift/domain/schemas/proof-of-service";
import { sql, type RawBuilder } from "kysely";
import { selectPhotoIds } from "../photos/photos.repository";

export interface ProofOfServiceRow {
  checklistLabels: string[];
  doneLabels: string[];
  finishPhotoIds: string[];
  /** Its instants are in PostgreSQL's JSON format. */
  rating: ShiftRating | null;
}

function selectChecklistLabels(): RawBuilder<string[]> {
  const visitStart = sql`coalesce(
    (SELECT min(clock_in_at) FILTER (WHERE time_entry.status <> 'voided') FROM time_entry WHERE time_entry.shift_id = shift.id),
    shift.start_at
  )`;
  return sql`coalesce(
    (
      SELECT version.checklist FROM site_checklist_version AS version
      WHERE version.site_id = shift.site_id AND version.replaced_at > ${visitStart}
      ORDER BY version.replaced_at, version.id LIMIT 1
    ),
    (SELECT site.checklist FROM site WHERE site.id = shift.site_id)
  )`;
}

function selectDoneLabels(): RawBuilder<string[]> {
  return sql`ARRAY(
    SELECT label FROM (
      SELECT DISTINCT ON (label) label, is_done FROM checklist_event WHERE checklist_event.shift_id = shift.id
      ORDER BY label, occurred_at DESC, sequence_number DESC
    ) AS last_event WHERE is_done
  )`;
}

export function selectProofOfService(): RawBuilder<ProofOfServiceRow> {
  return sql`json_build_object(
    'checklistLabels', ${selectChecklistLabels()},
    'doneLabels', ${selectDoneLabels()},
    'finishPhotoIds', ${selectPhotoIds("shiftId", "shift.id")},
    'rating', (
      SELECT json_build_object('stars', stars, 'comment', comment, 'ratedAt', rated_at, 'acknowledgedAt', acknowledged_at)
      FROM visit_rating WHERE visit_rating.shift_id = shift.id
    )
  )`;
}

/** An item that was ticked on an offline phone's older copy of the checklist is listed last. */
export function toProofOfService(row: ProofOfServiceRow): ProofOfService {
  const labels = new Set([...row.checklistLabels, ...row.doneLabels]);
  return {
    checklist: [...labels].map((label) => ({
      label,
      isDone: row.doneLabels.includes(label),
    })),
    finishPhotoIds: row.finishPhotoIds,
  };
}

export function toShiftRating({
  rating,
}: ProofOfServiceRow): ShiftRating | null {
  return (
    rating && {
      stars: rating.stars,
      comment: rating.comment,
      ratedAt: new Date(rating.ratedAt).toISOString(),
      acknowledgedAt:
        rating.acknowledgedAt && new Date(rating.acknowledgedAt).toISOString(),
    }
  );
}
