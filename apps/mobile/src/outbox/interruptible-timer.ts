export interface InterruptibleTimer {
  /** Resolves after `milliseconds`, or only on `interrupt` if they are omitted. */
  wait: (milliseconds?: number) => Promise<void>;
  /** Resolves every current `wait`. */
  interrupt: () => void;
}

export function createInterruptibleTimer(): InterruptibleTimer {
  const resolvers = new Set<() => void>();
  return {
    wait: (milliseconds) =>
      new Promise((resolve) => {
        const timer =
          milliseconds === undefined
            ? undefined
            : setTimeout(finishWaiting, milliseconds);
        function finishWaiting(): void {
          clearTimeout(timer);
          resolvers.delete(finishWaiting);
          resolve();
        }
        resolvers.add(finishWaiting);
      }),
    interrupt: () => resolvers.forEach((finishWaiting) => finishWaiting()),
  };
}
