import { useEffect, useRef } from "react";

/** Returns a function that calls the latest render's `callback`, for a caller that outlives a render, such as a toast. */
export function useLatestCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return () => callbackRef.current();
}
