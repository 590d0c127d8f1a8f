import cors from "@fastify/cors";
import { createApp } from "@tidyshift/server/app";
import type { FastifyInstance } from "fastify";
import type { DevDependencies } from "./dev-dependencies";
import { registerDevRoutes } from "./dev.routes";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The production app, plus the /dev routes and access for the browser preview. */
export async function createDevApp(
  dependencies: DevDependencies,
): Promise<FastifyInstance> {
  const app = await createApp(dependencies);
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["content-disposition"],
    maxAge: 600,
  });
  registerDevRoutes(app, dependencies);
  return app;
}
