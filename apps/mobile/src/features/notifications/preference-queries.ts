import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type {
  NotificationKind,
  NotificationPreferences,
} from "@tidyshift/domain/schemas/notifications";
import { readResponse } from "../../api/api-client";
import { useErrorToast } from "../../api/useErrorToast";
import { useSession } from "../../auth/auth-context";
import { useMembership } from "../../auth/membership-context";

const PREFERENCES_QUERY_KEY = ["notificationPreferences"];

function useRecipientType(): keyof NotificationPreferences {
  return useMembership().role === "client" ? "client" : "member";
}

/** The user's preferences as a client or as a member, by their current role. */
export function useNotificationPreferences(): UseQueryResult<
  Partial<Record<NotificationKind, boolean>>
> {
  const { api } = useSession();
  const recipientType = useRecipientType();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => readResponse(api.GET("/v1/me/notification-preferences")),
    select: (preferences) => preferences[recipientType],
  });
}

export function useUpdateNotificationPreference(
  kind: NotificationKind,
): UseMutationResult<NotificationPreferences, Error, boolean> {
  const { api } = useSession();
  const recipientType = useRecipientType();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      readResponse(
        api.PATCH("/v1/me/notification-preferences", {
          body: { [recipientType]: { [kind]: isEnabled } },
        }),
      ),
    // Each response holds all preferences, so the requests must not overtake each other.
    scope: { id: "notificationPreferences" },
    onSuccess: (preferences) =>
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences),
    onError: (error) => showErrorToast(error),
  });
}
