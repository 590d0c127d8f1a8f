import { idSchema } from "@tidyshift/domain/schemas/fields";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Dependencies } from "../dependencies";
import type { RequestTransactions } from "./request-context";

/** A Fastify instance that infers each handler's types from its zod schemas. */
export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type RouteDependencies = Dependencies & RequestTransactions;

export const companyParamsSchema = z.object({ companyId: idSchema });
export const recordParamsSchema = companyParamsSchema.extend({ id: idSchema });
export const noContentSchema = z.undefined().describe("No content");
