import { parseTypedAmount } from "@tidyshift/domain/rules/money";
import { localDateSchema, moneySchema } from "@tidyshift/domain/schemas/fields";
import type { Rate } from "@tidyshift/domain/schemas/rates";
import { reportRule } from "@tidyshift/domain/schemas/validation-rules";
import { z } from "zod";

/** An edit of a rate that has not been saved yet. A null `amount` makes the rate unknown. */
export const rateChangeSchema = z.object({
  amount: moneySchema.nullable(),
  effectiveFrom: localDateSchema,
});
export type RateChange = z.infer<typeof rateChangeSchema>;

/** The first rate that starts after `today`. `history` is ordered newest first. */
export function findNextRate(
  history: Rate[],
  today: string,
): RateChange | undefined {
  return history
    .flatMap(({ amount, effectiveFrom }) =>
      effectiveFrom !== null && effectiveFrom > today
        ? { amount, effectiveFrom }
        : [],
    )
    .at(-1);
}

/** Parses a rate change whose `amount` is text typed in `locale`. */
export function createTypedRateSchema(
  locale: string,
): z.ZodType<RateChange, Record<keyof RateChange, string>> {
  return rateChangeSchema.extend({
    amount: z
      .string()
      .trim()
      .transform((text, context) => {
        if (text === "") {
          return null;
        }
        const result = parseTypedAmount(text, locale);
        if ("rule" in result) {
          context.addIssue({ code: "custom", ...reportRule(result.rule) });
          return null;
        }
        return result.amount;
      }),
  });
}
