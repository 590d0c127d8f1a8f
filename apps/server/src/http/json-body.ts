import type { FastifyInstance } from "fastify";

/** Many HTTP clients send a JSON content type on a request without a body, which Fastify rejects by default. */
export function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") {
        done(null, undefined);
        return;
      }
      void parseJson(request, body, done);
    },
  );
}
