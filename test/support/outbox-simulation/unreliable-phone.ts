import { setImmediate } from "node:timers/promises";
import { createFakePhotoDirectory } from "@tidyshift/fakes/mobile/fake-photo-directory";
import {
  createFakeSecureStorage,
  createFakeStorage,
} from "@tidyshift/fakes/mobile/fake-storage";
import { createSession } from "@tidyshift/mobile/src/auth/session";
import {
  loadTokens,
  saveTokens,
} from "@tidyshift/mobile/src/auth/token-storage";
import { createOutbox } from "@tidyshift/mobile/src/outbox/outbox";
import { sendEvent } from "@tidyshift/mobile/src/outbox/send-event";

const FAULT_PROBABILITY = 0.06;

/** Runs the real session and outbox in a process that is killed at random, on a network that fails at random. */
export async function createUnreliablePhone(server, tokens, random) {
  const disk = createFakeStorage();
  const queuedPhotos = createFakePhotoDirectory(disk, "photos");
  const faultCounts = {
    restart: 0,
    killInFlight: 0,
    droppedRequest: 0,
    droppedResponse: 0,
    status503: 0,
    expiredToken: 0,
  };
  let currentProcess = null;
  let inFlightCount = 0;

  function shouldInjectFault(name) {
    const isInjected = random.pickBoolean(FAULT_PROBABILITY);
    faultCounts[name] += Number(isInjected);
    return isInjected;
  }

  function killProcess() {
    currentProcess.isAlive = false;
    currentProcess.stopOutbox();
  }

  async function fetchUnreliably(appProcess, url, init) {
    if (!appProcess.isAlive || shouldInjectFault("droppedRequest")) {
      throw new TypeError("Network request failed");
    }
    if (shouldInjectFault("status503")) {
      return new Response("Service Unavailable", { status: 503 });
    }
    inFlightCount++;
    const response = await fetch(url, init).finally(() => inFlightCount--);
    faultCounts.expiredToken += Number(response.status === 401);
    if (appProcess.isAlive && shouldInjectFault("killInFlight")) {
      killProcess();
    }
    if (!appProcess.isAlive || shouldInjectFault("droppedResponse")) {
      throw new TypeError("Network request failed");
    }
    return response;
  }

  async function startProcess() {
    const appProcess = { isAlive: true };
    // A killed process writes nothing more.
    const storage = {
      ...disk,
      setItem: (key, value) => appProcess.isAlive && disk.setItem(key, value),
    };
    const ports = {
      storage,
      secureStorage: createFakeSecureStorage(storage),
      queuedPhotos: createFakePhotoDirectory(storage, "photos"),
      clock: server.clock,
      http: {
        apiUrl: server.url,
        fetch: (url, init) => fetchUnreliably(appProcess, url, init),
      },
    };
    const session = createSession(ports, await loadTokens(ports), () => {
      appProcess.isSignedOut = true;
    });
    appProcess.outbox = createOutbox({
      storage,
      userId: session.userId,
      sendEvent: (event) => sendEvent(ports, session, event),
    });
    currentProcess = appProcess;
    appProcess.stopOutbox = appProcess.outbox.start();
  }

  /** Lets the requests in flight finish, and starts the app again if it was killed. */
  async function runUntilIdle() {
    do {
      await setImmediate();
    } while (inFlightCount > 0);
    if (currentProcess.isSignedOut) {
      throw new Error("The server revoked the simulated phone's session");
    }
    if (!currentProcess.isAlive) {
      await startProcess();
      await runUntilIdle();
    }
  }

  await saveTokens(
    { storage: disk, secureStorage: createFakeSecureStorage(disk) },
    tokens,
  );
  await startProcess();

  return {
    faultCounts,
    queuedPhotos,
    async queueEvent(event) {
      await currentProcess.outbox.enqueue(event);
      currentProcess.outbox.retryNow();
      if (shouldInjectFault("restart")) {
        killProcess();
      }
      await runUntilIdle();
    },
    /** Resolves to the rejected events once none is pending. */
    async drainOutbox() {
      while (currentProcess.outbox.getState().pendingEvents.length > 0) {
        currentProcess.outbox.retryNow();
        await runUntilIdle();
      }
      killProcess();
      return currentProcess.outbox.getState().rejectedEvents;
    },
  };
}
