import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { readResponse } from "../../api/api-client";
import { useIsInForeground, useIsOnline } from "../../api/device-state";
import { useSession } from "../../auth/auth-context";
import { usePorts } from "../../ports/ports";
import { usePushAccess } from "./usePushAccess";

/**
 * Keeps the session's push token on the server while the phone may show notifications. Without the permission
 * it removes the token, so that the server sends email. Returns a function that repeats the registration.
 */
export function usePushRegistration(): () => void {
  const { push } = usePorts();
  const { api, isActive } = useSession();
  const { access } = usePushAccess();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  const { mutate: syncRegistration } = useMutation({
    async mutationFn() {
      // After sign-out, a retry must not register the phone with the system again.
      if (!isActive()) {
        return;
      }
      if ((await push.getAccess()) !== "granted") {
        await readResponse(api.DELETE("/v1/me/push-device"));
        return;
      }
      const pushToken = await push.getToken();
      if (pushToken !== null) {
        await readResponse(
          api.PUT("/v1/me/push-device", { body: { pushToken } }),
        );
      }
    },
    retry: 3,
  });

  useEffect(() => {
    if (access !== undefined && isOnline && isInForeground) {
      syncRegistration();
    }
  }, [access, isOnline, isInForeground, syncRegistration]);

  return syncRegistration;
}
