import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { DeletionBlockers } from "@tidyshift/domain/schemas/deletion";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { readResponse } from "../../api/api-client";
import { useCompanyApi } from "../../api/company-queries";
import { ACCOUNT_QUERY_KEY } from "../../auth/account-query";
import { useAuth, useSession } from "../../auth/auth-context";
import { useCompanySelection } from "../../auth/membership-context";
import { listUploadedPhotoIds } from "../../outbox/outbox-events";
import { useOutbox } from "../../outbox/OutboxProvider";
import { usePorts } from "../../ports/ports";

/** Afterwards the app shows the user's next company, or signs out if there is none. */
export function useDeleteCompany(): (
  confirmationName: string,
) => Promise<void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { signOut } = useAuth();
  const { api, companyId } = useCompanyApi();
  const { account } = useCompanySelection();

  return async (confirmationName) => {
    await readResponse(
      api.DELETE("/v1/companies/{companyId}", {
        params: { path: { companyId }, query: { confirmationName } },
      }),
    );
    const memberships = account.memberships.filter(
      (membership) => membership.companyId !== companyId,
    );
    if (memberships.length === 0) {
      signOut();
    } else {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, { ...account, memberships });
    }
    toast.success(t("deletion.company.done"));
  };
}

export function useDeletionBlockers(): UseQueryResult<DeletionBlockers> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["deletionBlockers"],
    queryFn: () => readResponse(api.GET("/v1/me/deletion-blockers")),
    gcTime: 0,
    meta: { persistence: "never" },
  });
}

/** Also discards the user's unsent events, which nobody could send afterwards. */
export function useDeleteAccount(): (
  confirmationEmail: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { api } = useSession();
  const { queuedPhotos } = usePorts();
  const outbox = useOutbox();

  return async (confirmationEmail) => {
    await readResponse(
      api.DELETE("/v1/me", { params: { query: { confirmationEmail } } }),
    );
    const { pendingEvents, rejectedEvents } = outbox.getState();
    const unsentEvents = [
      ...pendingEvents,
      ...rejectedEvents.map(({ event }) => event),
    ];
    signOut();
    outbox.removeAllEvents();
    unsentEvents.flatMap(listUploadedPhotoIds).forEach(queuedPhotos.remove);
    // The emptied outbox has announced that everything is sent.
    toast.dismiss();
    toast.success(t("deletion.account.done"));
  };
}
