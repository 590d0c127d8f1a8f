export type Fetch = (
  url: string,
  init?: Omit<RequestInit, "headers"> & { headers?: Record<string, string> },
) => Promise<Response>;

export interface Http {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: Fetch;
}

export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (onChange: (isOnline: boolean) => void) => () => void;
}
