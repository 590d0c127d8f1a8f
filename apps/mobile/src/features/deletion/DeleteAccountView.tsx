import type { Account } from "@tidyshift/domain/schemas/account";
import ArchiveIcon from "lucide-react-native/icons/archive";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import LogOutIcon from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccountQuery } from "../../auth/account-query";
import { useOutbox, useOutboxState } from "../../outbox/OutboxProvider";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { SectionHeader } from "../../ui/SectionHeader";
import { SkeletonList } from "../../ui/Skeleton";
import { ConsequenceRow } from "./ConsequenceRow";
import { useDeleteAccount, useDeletionBlockers } from "./deletion-requests";
import { DeletionForm } from "./DeletionForm";
import { LastOwnerNotice } from "./LastOwnerNotice";

/** For a user without a company, it needs no navigator. */
export function DeleteAccountView({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const Content =
    account?.memberships.length === 0 ? DeleteAccountForm : OwnershipCheck;

  return (
    <Screen>
      <NavBar title={t("deletion.account.title")} isModal onBack={onClose} />
      {account && <Content account={account} />}
    </Screen>
  );
}

/** Shows the form unless the user is the only owner of a company. */
function OwnershipCheck({ account }: { account: Account }): ReactNode {
  const blockersQuery = useDeletionBlockers();
  return (
    <QueryView query={blockersQuery} skeleton={<SkeletonList rowCount={3} />}>
      {({ soleOwnedCompanies }) =>
        soleOwnedCompanies.length > 0 ? (
          <LastOwnerNotice soleOwnedCompanies={soleOwnedCompanies} />
        ) : (
          <DeleteAccountForm account={account} />
        )
      }
    </QueryView>
  );
}

function DeleteAccountForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const isMember = account.memberships.some(({ role }) => role !== "client");
  const isClient = account.memberships.some(({ role }) => role === "client");

  return (
    <DeletionForm
      expectedText={account.email}
      keyboardType="email-address"
      submitLabel={t("deletion.account.submit")}
      onDelete={deleteAccount}
    >
      <PendingEventsWarning />
      <SectionHeader title={t("deletion.consequences")} />
      <ListGroup inset="icon">
        <ConsequenceRow icon={LogOutIcon} text={t("deletion.account.signIn")} />
        {isMember && (
          <ConsequenceRow
            icon={CalendarXIcon}
            text={t("deletion.account.shifts")}
          />
        )}
        {(isMember || !isClient) && (
          <ConsequenceRow
            icon={ArchiveIcon}
            text={t("deletion.account.records")}
          />
        )}
        {isClient && (
          <ConsequenceRow
            icon={ClipboardCheckIcon}
            text={t("deletion.account.portal")}
          />
        )}
      </ListGroup>
    </DeletionForm>
  );
}

function PendingEventsWarning(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const count = useOutboxState().pendingEvents.length;
  return (
    count > 0 && (
      <Banner
        tone="danger"
        icon={CloudUploadIcon}
        title={t("sync.waitingCount", { count })}
        message={t("deletion.account.pendingEvents")}
        action={{ label: t("sync.tryNow"), onPress: outbox.retryNow }}
      />
    )
  );
}
