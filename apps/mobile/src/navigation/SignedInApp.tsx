import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import type { Account } from "@tidyshift/domain/schemas/account";
import { useMemo, useState, type ReactNode } from "react";
import { createReadCache, type ReadCache } from "../api/query-cache";
import { useAccountQuery } from "../auth/account-query";
import {
  CompanySelectionContext,
  SELECTED_COMPANY_KEY,
} from "../auth/membership-context";
import type { Session } from "../auth/session";
import { useAccountSync } from "../auth/useAccountSync";
import { CreateCompanyScreen } from "../features/company/CreateCompanyScreen";
import { DeviceLocationProvider } from "../features/location/DeviceLocationProvider";
import { AccountPendingScreen } from "../features/sign-in/AccountPendingScreen";
import { FormattersProvider } from "../i18n/FormattersProvider";
import { OutboxProvider } from "../outbox/OutboxProvider";
import { usePorts } from "../ports/ports";
import { CleanerNavigator } from "./CleanerNavigator";
import { ClientNavigator } from "./ClientNavigator";
import { ManagerNavigator } from "./ManagerNavigator";

const NAVIGATORS_BY_ROLE = {
  owner: ManagerNavigator,
  manager: ManagerNavigator,
  cleaner: CleanerNavigator,
  client: ClientNavigator,
};

export function SignedInApp({ session }: { session: Session }): ReactNode {
  const { storage } = usePorts();
  const [readCache] = useState(() => createReadCache(session, storage));
  return (
    <PersistQueryClientProvider
      client={readCache.queryClient}
      persistOptions={readCache.persistOptions}
    >
      <RestoredApp readCache={readCache} />
    </PersistQueryClientProvider>
  );
}

function RestoredApp({ readCache }: { readCache: ReadCache }): ReactNode {
  const accountQuery = useAccountQuery();
  if (useIsRestoring()) {
    return null;
  }
  return (
    <OutboxProvider readCache={readCache}>
      <DeviceLocationProvider>
        {accountQuery.data ? (
          <CompanyApp account={accountQuery.data} />
        ) : (
          <AccountPendingScreen query={accountQuery} />
        )}
      </DeviceLocationProvider>
    </OutboxProvider>
  );
}

function CompanyApp({ account }: { account: Account }): ReactNode {
  const { storage } = usePorts();
  const [selectedCompanyId, setSelectedCompanyId] = useState(() =>
    storage.getItem(SELECTED_COMPANY_KEY),
  );
  useAccountSync(account);
  // A company joined on another device moves to the top of the list, and must not replace the open screens.
  if (selectedCompanyId === null && account.memberships[0]) {
    setSelectedCompanyId(account.memberships[0].companyId);
  }

  const selection = useMemo(() => {
    const membership =
      account.memberships.find(
        ({ companyId }) => companyId === selectedCompanyId,
      ) ?? account.memberships[0];
    function selectCompany(companyId: string): void {
      setSelectedCompanyId(companyId);
      storage.setItem(SELECTED_COMPANY_KEY, companyId);
    }
    return membership && { account, membership, selectCompany };
  }, [account, selectedCompanyId, storage]);

  if (selection === undefined) {
    return <CreateCompanyScreen />;
  }
  const { companyId, company, role } = selection.membership;
  const RoleNavigator = NAVIGATORS_BY_ROLE[role];
  return (
    <CompanySelectionContext value={selection}>
      <FormattersProvider company={company}>
        <RoleNavigator key={companyId} />
      </FormattersProvider>
    </CompanySelectionContext>
  );
}
