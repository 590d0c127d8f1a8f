import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A loopback TCP proxy in front of PostgreSQL. Its faults affect only the connections made to its `url`. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || 5432),
    noDelay: true,
  };
  const sockets = new Set();

  function forwardBytes(source, destination) {
    sockets.add(source);
    source.on("error", () => destination.destroy());
    source.on("close", () => sockets.delete(source));
    source.pipe(destination);
  }

  function dropConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (proxy.isRefusing) {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect(target);
    forwardBytes(clientSocket, databaseSocket);
    forwardBytes(databaseSocket, clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;

  const proxy = {
    url: url.href,
    isRefusing: false,
    dropConnections,
    /** The current connections stay open at both ends but carry no more bytes, as in a network partition. */
    stallConnections() {
      sockets.forEach((socket) => socket.unpipe());
    },
    close() {
      server.close();
      dropConnections();
    },
  };
  return proxy;
}
