import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { PermissionState } from "../../ports/permission-state";
import { usePorts } from "../../ports/ports";

const PUSH_ACCESS_QUERY_KEY = ["pushAccess"];

interface PushAccess {
  /** Undefined until the system has answered. */
  access: PermissionState | undefined;
  canRequestAccess: boolean;
  requestAccess: () => void;
}

/** The system's notification permission. It is read again on each return to the foreground. */
export function usePushAccess(): PushAccess {
  const { push } = usePorts();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey: PUSH_ACCESS_QUERY_KEY,
    queryFn: push.getAccess,
    networkMode: "always",
    refetchOnWindowFocus: "always",
    meta: { persistence: "never" },
  });
  const { mutate } = useMutation({
    mutationFn: push.requestAccess,
    onSuccess: (newAccess) =>
      queryClient.setQueryData(PUSH_ACCESS_QUERY_KEY, newAccess),
  });

  return {
    access,
    // Android 13 reports "denied" before the first prompt.
    canRequestAccess: access === "undetermined" || access === "denied",
    requestAccess: () => mutate(),
  };
}
