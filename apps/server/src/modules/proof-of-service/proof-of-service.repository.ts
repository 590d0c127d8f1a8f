import type { Transaction } from "../../db/database";
import {
  selectProofOfService,
  type ProofOfServiceRow,
} from "./proof-of-service-columns";

export async function getProofOfServiceRow(
  transaction: Transaction,
  shiftId: string,
): Promise<ProofOfServiceRow> {
  const { proofOfService } = await transaction
    .selectFrom("shift")
    .select(selectProofOfService().as("proofOfService"))
    .where("shift.id", "=", shiftId)
    .executeTakeFirstOrThrow();
  return proofOfService;
}

/** A changed rating needs a new acknowledgement. */
export async function upsertRating(
  transaction: Transaction,
  shiftId: string,
  rating: { stars: number; comment: string; ratedAt: Date },
): Promise<void> {
  await transaction
    .insertInto("visitRating")
    .values({ shiftId, ...rating })
    .onConflict((conflict) =>
      conflict
        .column("shiftId")
        .doUpdateSet({ ...rating, acknowledgedAt: null }),
    )
    .execute();
}

export async function markRatingAcknowledged(
  transaction: Transaction,
  shiftId: string,
  acknowledgedAt: Date,
): Promise<void> {
  await transaction
    .updateTable("visitRating")
    .set({ acknowledgedAt })
    .where("shiftId", "=", shiftId)
    .execute();
}
