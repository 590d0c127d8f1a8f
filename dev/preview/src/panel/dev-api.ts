import { useQuery } from "@tanstack/react-query";
import { getApiUrl } from "../preview-settings";

const POLL_INTERVAL_MILLISECONDS = 1500;

/** Sends a POST if `body` is given, and otherwise a GET. */
export async function callDevRoute<Result>(
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(
    `${getApiUrl()}/dev/${path}`,
    body && {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`/dev/${path} answered with status ${response.status}`);
  }
  return (await response.json()) as Result;
}

export function usePolledList<Item>(path: string): Item[] {
  const { data = [] } = useQuery({
    queryKey: [path],
    queryFn: () => callDevRoute<Item[]>(path),
    refetchInterval: POLL_INTERVAL_MILLISECONDS,
    networkMode: "always",
  });
  return data;
}
