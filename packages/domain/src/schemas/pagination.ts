import { z } from "zod";
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "../limits";
import { shortTextSchema } from "./fields";

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  search: shortTextSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{
  items: z.ZodArray<ItemSchema>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export interface CountedPage<Item> extends Page<Item> {
  /** The number of matching items on all pages. */
  totalCount: number;
}

export function createCountedPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{
  items: z.ZodArray<ItemSchema>;
  nextCursor: z.ZodNullable<z.ZodString>;
  totalCount: z.ZodInt;
}> {
  return createPageSchema(itemSchema).extend({ totalCount: z.int() });
}
