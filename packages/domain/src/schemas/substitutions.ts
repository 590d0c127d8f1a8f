import { z } from "zod";
import { hasNoDuplicates } from "../rules/aggregates";
import { absenceSchema } from "./absences";
import { idSchema, timestampSchema } from "./fields";
import { shiftReferenceSchema } from "./schedule";
import { reportRule } from "./validation-rules";

export const MAX_PROPOSAL_ITEMS = 200;

/** Which shifts need a substitute. A shift without `memberId` is an unassigned one. */
const substitutionSourceSchema = z.union([
  z.strictObject({ absenceId: idSchema }),
  z.strictObject({ shiftId: idSchema, memberId: idSchema.optional() }),
  z.strictObject({ leavingMemberId: idSchema }),
]);
export type SubstitutionSource = z.infer<typeof substitutionSourceSchema>;

const choiceSchema = z
  .object({
    shiftId: idSchema,
    /** Null takes the replaced member off the shift without a substitute. */
    substituteId: idSchema.nullable(),
    /** Cancels the shift instead. */
    cancel: z.boolean().optional(),
  })
  .refine(({ cancel, substituteId }) => !cancel || substituteId === null, {
    path: ["substituteId"],
    error: "must be null if cancel is true",
  });
export type SubstitutionChoice = z.infer<typeof choiceSchema>;

const choicesSchema = z
  .array(choiceSchema)
  .max(MAX_PROPOSAL_ITEMS)
  .refine(
    (items) => hasNoDuplicates(items.map(({ shiftId }) => shiftId)),
    reportRule("duplicate_value"),
  );

export const previewSubstitutionsSchema = z.object({
  source: substitutionSourceSchema,
  /** Choices to keep where possible, earlier ones first. */
  items: choicesSchema.optional(),
});

export const applySubstitutionsSchema = z.object({
  source: substitutionSourceSchema,
  items: choicesSchema,
  /** That of a proposal with exactly these shifts and substitutes. */
  revision: z.string().optional(),
});
export type ApplySubstitutionsInput = z.infer<typeof applySubstitutionsSchema>;

const candidateSchema = z
  .object({
    memberId: idSchema,
    name: z.string(),
    firstName: z.string(),
    /** A member who has not joined gets no notice. */
    hasJoined: z.boolean(),
    isWithinLimit: z.boolean(),
    hasWorkedAtSite: z.boolean(),
    /** From the site of the nearer neighbouring shift that day. */
    distanceMeters: z.int().nullable(),
    /** The planned time that week, with this item and the rest of the proposal. */
    weekSeconds: z.int(),
    weeklyLimitSeconds: z.int().nullable(),
    /** The end of the previous and the start of the next shift that day. */
    freeFrom: timestampSchema.nullable(),
    freeUntil: timestampSchema.nullable(),
  })
  .meta({ id: "SubstituteCandidate" });
export type SubstituteCandidate = z.infer<typeof candidateSchema>;

/** One shift. In a handover, an item stands for the rest of a series and refers to its first shift. */
const proposalItemSchema = shiftReferenceSchema
  .extend({
    shiftCount: z.int(),
    /** The total of the item's shifts. */
    plannedSeconds: z.int(),
    /** Null if `shiftCount` is 1. */
    series: z
      .object({ weekdays: z.array(z.int()), lastDate: z.iso.date() })
      .nullable(),
    hasTeammates: z.boolean(),
    /** A started shift cannot be canceled. */
    isStarted: z.boolean(),
    substituteId: idSchema.nullable(),
    /** Possible only for a substitute whom the caller chose. */
    lacksTravelTime: z.boolean(),
    /** The substitute, then the best alternatives. */
    candidates: z.array(candidateSchema),
  })
  .meta({ id: "ProposalItem" });
export type ProposalItem = z.infer<typeof proposalItemSchema>;

export const proposalSchema = z
  .object({
    /** Null for an unassigned shift. */
    replacedMemberName: z.string().nullable(),
    absence: absenceSchema.nullable(),
    /** By start. */
    items: z.array(proposalItemSchema),
    /** The later shifts that the next proposal covers, once this one is applied. */
    remainingCount: z.int(),
    revision: z.string(),
  })
  .meta({ id: "SubstitutionProposal" });
export type SubstitutionProposal = z.infer<typeof proposalSchema>;

export const appliedSubstitutionsSchema = z
  .object({ changedCount: z.int() })
  .meta({ id: "AppliedSubstitutions" });
export type AppliedSubstitutions = z.infer<typeof appliedSubstitutionsSchema>;
