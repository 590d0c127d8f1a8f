import swagger from "@fastify/swagger";
import { errorResponseSchema } from "@tidyshift/domain/schemas/errors";
import type { FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from "fastify-type-provider-zod";
import { z } from "zod";

/** Documents every route that is registered afterwards, each with the shared error response. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addHook("onRoute", (route) => {
    route.schema = {
      ...route.schema,
      response: Object.assign(
        { default: errorResponseSchema },
        route.schema?.response,
      ),
    };
  });

  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tidyshift API", version: "1" },
      components: {
        securitySchemes: {
          accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  app.get(
    "/openapi.json",
    {
      schema: { summary: "Get this document", response: { 200: z.unknown() } },
    },
    () => app.swagger(),
  );
}
