import { z } from "zod";

export const DEV_ROUTE_SCHEMA = { hide: true, response: { 200: z.unknown() } };
