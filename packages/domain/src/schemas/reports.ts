import { z } from "zod";
import { MAX_REPORT_MONTHS } from "../limits";
import { addMonths } from "../rules/calendar";
import { dateRangeSchema } from "./fields";
import { reportRule } from "./validation-rules";

export const reportRangeSchema = dateRangeSchema.refine(
  ({ from, to }) => to <= addMonths(from, MAX_REPORT_MONTHS),
  reportRule("range_too_long", "to"),
);

/** A signed decimal string. Absent without finance access, and null if no rate is known. */
export const reportAmountSchema = z.string().nullable().optional();

export const documentFormatSchema = z.enum(["pdf", "xlsx"]);
export type DocumentFormat = z.infer<typeof documentFormatSchema>;
