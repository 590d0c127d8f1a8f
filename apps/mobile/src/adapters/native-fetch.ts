import type { Fetch } from "../ports/http";

export const nativeFetch: Fetch = async (url, init) => {
  const response = await fetch(url, init);
  // On Android, reading a complete body never settles if the request was aborted before the read began.
  if (init?.signal?.aborted) {
    throw new Error("The request was aborted before its body was read");
  }
  return response;
};
