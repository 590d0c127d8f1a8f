import { useRef, useState } from "react";

/** Runs `action` on request, and ignores further requests until it has finished, so that a double tap acts once. */
export function useExclusiveAction(action: () => Promise<void>): {
  run: () => void;
  isRunning: boolean;
} {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (!isRunningRef.current) {
      setRunning(true);
      void action().finally(() => setRunning(false));
    }
  }
  return { run: runAction, isRunning };
}
