import {
  shiftOverlapDetailsSchema,
  type ShiftOverlapDetails,
} from "@tidyshift/domain/schemas/shifts";
import { hasErrorCode } from "../../api/api-error";

/** Returns undefined unless `error` is the server's refusal of an overlap. */
export function findShiftOverlap(
  error: unknown,
): ShiftOverlapDetails | undefined {
  return hasErrorCode(error, "shift_overlap")
    ? shiftOverlapDetailsSchema.safeParse(error.details).data
    : undefined;
}
