import type {
  AssigneeItem,
  Attention,
  AttentionKind,
} from "@tidyshift/domain/schemas/dashboard";
import type { ReactElement } from "react";
import { AbsentCleanerRow } from "./AbsentCleanerRow";
import { EndingSeriesRow } from "./EndingSeriesRow";
import { EntryToReviewRow } from "./EntryToReviewRow";
import { LateCleanerRow } from "./LateCleanerRow";
import { LowRatingRow } from "./LowRatingRow";
import { OpenDamageRow } from "./OpenDamageRow";
import { UnassignedShiftRow } from "./UnassignedShiftRow";

function getAssigneeKey({ shiftId, cleaner }: AssigneeItem): string {
  return `${shiftId}:${cleaner.id}`;
}

/** Returns a keyed row for each fetched item of `kind`. */
export function renderAttentionRows(
  attention: Attention,
  kind: AttentionKind,
): ReactElement[] {
  switch (kind) {
    case "lateCleaners":
      return attention[kind].items.map((item) => (
        <LateCleanerRow key={getAssigneeKey(item)} item={item} />
      ));
    case "unassignedShifts":
      return attention[kind].items.map((item) => (
        <UnassignedShiftRow key={item.shiftId} item={item} />
      ));
    case "absentCleanerShifts":
      return attention[kind].items.map((item) => (
        <AbsentCleanerRow key={getAssigneeKey(item)} item={item} />
      ));
    case "openDamageReports":
      return attention[kind].items.map((item) => (
        <OpenDamageRow key={item.id} item={item} />
      ));
    case "entriesToReview":
      return attention[kind].items.map((item) => (
        <EntryToReviewRow key={item.id} item={item} />
      ));
    case "endingSeries":
      return attention[kind].items.map((item) => (
        <EndingSeriesRow key={item.shiftId} item={item} />
      ));
    case "lowRatings":
      return attention[kind].items.map((item) => (
        <LowRatingRow key={item.shiftId} item={item} />
      ));
  }
}
