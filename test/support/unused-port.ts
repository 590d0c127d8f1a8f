import { once } from "node:events";
import { createServer } from "node:net";

/** Returns a loopback port that nothing listens on. */
export async function findUnusedPort() {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}
