import { randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import { startLoopbackServer } from "./loopback-server";

function queueAllMessages(messages) {
  return {
    body: { data: messages.map(() => ({ status: "ok", id: randomUUID() })) },
  };
}

/** A stand-in for Expo's push API. `respond` maps a request body to `{ status?, body }`. */
export async function startExpoPushServer(respond = queueAllMessages) {
  const requests = [];
  const baseUrl = await startLoopbackServer(async (request, response) => {
    const requestBody = await json(request);
    requests.push({
      path: request.url,
      headers: request.headers,
      body: requestBody,
    });
    const { status = 200, body } = await respond(requestBody);
    response
      .writeHead(status, { "content-type": "application/json" })
      .end(JSON.stringify(body));
  });
  return { baseUrl, requests };
}
