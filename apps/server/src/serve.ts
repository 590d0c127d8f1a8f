import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";
import type { Dependencies } from "./dependencies";
import { startScheduler } from "./scheduler";

const SHUTDOWN_TIMEOUT_MILLISECONDS = 20_000;

/** Listens and runs the scheduled jobs. On SIGTERM or SIGINT it finishes the work in progress and exits. */
export async function startServer(
  app: FastifyInstance,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<void> {
  await app.listen(address);
  const stopScheduler = startScheduler(dependencies);

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MILLISECONDS, logger: dependencies.logger },
    async ({ signal, err }) => {
      dependencies.logger[err ? "error" : "info"](
        { signal, err },
        "Shutting down",
      );
      await Promise.all([app.close(), stopScheduler()]);
      await dependencies.database.destroy();
    },
  );
}
