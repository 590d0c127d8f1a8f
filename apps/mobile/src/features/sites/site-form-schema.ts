import { coordinatesSchema } from "@tidyshift/domain/schemas/fields";
import { createSiteSchema } from "@tidyshift/domain/schemas/sites";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { rateChangeSchema } from "../rates/rate-change";

export const siteFormSchema = createSiteSchema
  .omit({
    id: true,
    lat: true,
    lng: true,
    pricePerVisit: true,
    priceEffectiveFrom: true,
  })
  .required()
  .extend({
    // Null while editing, but required to save.
    pin: coordinatesSchema.nullable().pipe(coordinatesSchema),
    priceChange: rateChangeSchema.nullable(),
  });

export type SiteFormOutput = z.output<typeof siteFormSchema>;
export type SiteForm = UseFormReturn<
  z.input<typeof siteFormSchema>,
  unknown,
  SiteFormOutput
>;
