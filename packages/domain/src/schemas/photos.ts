import { z } from "zod";
import { idSchema } from "./fields";

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoQuerySchema = z.object({
  size: z.enum(PHOTO_SIZES).default("full"),
});

export const photoSchema = z.object({ id: idSchema }).meta({ id: "Photo" });
