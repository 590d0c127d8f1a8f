import { z } from "zod";
import { coordinatesSchema, nameSchema } from "./fields";

export const geocodeQuerySchema = z.object({ address: nameSchema });

const addressSuggestionSchema = coordinatesSchema.extend({ label: z.string() });
export type AddressSuggestion = z.infer<typeof addressSuggestionSchema>;

export const geocodeResultSchema = z
  .object({
    /** Null unless the address has exactly one answer. */
    match: coordinatesSchema.nullable(),
    suggestions: z.array(addressSuggestionSchema),
  })
  .meta({ id: "GeocodeResult" });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
