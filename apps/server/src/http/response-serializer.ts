import type { z } from "zod";

/**
 * Validates a response and drops the keys that its schema lacks. The type provider's own serializer encodes
 * instead of parsing, which is several times slower and is needed only for a schema with a codec.
 */
export function createResponseSerializer({
  schema,
}: {
  schema: z.ZodType;
}): (response: unknown) => string {
  return (response) => JSON.stringify(schema.parse(response));
}
