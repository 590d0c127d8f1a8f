import { StackActions, type NavigationAction } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { pushDataSchema } from "@tidyshift/domain/schemas/notifications";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { reloadChangedData } from "../../api/reload-changed-data";
import { useCompanySelection } from "../../auth/membership-context";
import type { StackRoutes } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { findPushAction } from "./push-routes";
import { PushAccessPrompt } from "./PushAccessPrompt";
import { usePushRegistration } from "./usePushRegistration";

interface PushNotificationsProps {
  /** The stack's frontmost screen. */
  screenName: keyof StackRoutes | undefined;
  dispatch: (action: NavigationAction) => void;
}

/** Connects a role's navigator to push: registers the phone, refreshes the data and opens tapped messages. */
export function PushNotifications({
  screenName,
  dispatch,
}: PushNotificationsProps): ReactNode {
  const { push } = usePorts();
  const queryClient = useQueryClient();
  const { account, membership, selectCompany } = useCompanySelection();
  const syncRegistration = usePushRegistration();
  const isAtRoot = screenName === "Tabs";

  // The tap is cleared only in its own company, so that the navigator that mounts after a switch finds it too.
  const openTappedMessage = useEffectEvent(() => {
    const data = pushDataSchema.safeParse(push.getTappedData()).data;
    if (
      data === undefined ||
      !account.memberships.some(({ companyId }) => companyId === data.companyId)
    ) {
      return;
    }
    if (data.companyId === membership.companyId) {
      push.clearTappedData();
      const action = findPushAction(data, membership.role);
      if (action) {
        dispatch(action);
      }
    } else if (isAtRoot) {
      selectCompany(data.companyId);
    } else {
      // A switch unmounts every screen. Closing them first lets a form ask before it discards edits.
      dispatch(StackActions.popToTop());
    }
  });

  useEffect(() => {
    openTappedMessage();
  }, [isAtRoot, account.memberships.length]);

  useEffect(
    () =>
      push.subscribe({
        onMessage: () => void reloadChangedData(queryClient),
        onTap() {
          void reloadChangedData(queryClient);
          openTappedMessage();
        },
        onTokenChange: syncRegistration,
      }),
    [push, queryClient, syncRegistration],
  );

  return <PushAccessPrompt screenName={screenName} />;
}
