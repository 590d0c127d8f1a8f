import { parseTypedHours } from "@tidyshift/domain/rules/typed-hours";
import {
  languageSchema,
  shortTextSchema,
} from "@tidyshift/domain/schemas/fields";
import { createMemberSchema } from "@tidyshift/domain/schemas/members";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { rateChangeSchema } from "../rates/rate-change";

const MIN_WEEKLY_LIMIT_HOURS = 1;
const MAX_WEEKLY_LIMIT_HOURS = 7 * 24;

export const memberFormSchema = createMemberSchema
  .pick({
    name: true,
    email: true,
    phone: true,
    role: true,
    financeAccess: true,
  })
  .extend({
    // Empty stands for the first word of the name.
    firstName: shortTextSchema,
    language: languageSchema,
    weeklyLimitHours: z
      .string()
      .trim()
      .transform((text) => (text === "" ? null : parseTypedHours(text)))
      .pipe(
        z
          .number()
          .min(MIN_WEEKLY_LIMIT_HOURS)
          .max(MAX_WEEKLY_LIMIT_HOURS)
          .nullable(),
      ),
    costChange: rateChangeSchema.nullable(),
  });

export type MemberFormOutput = z.output<typeof memberFormSchema>;
export type MemberForm = UseFormReturn<
  z.input<typeof memberFormSchema>,
  unknown,
  MemberFormOutput
>;
