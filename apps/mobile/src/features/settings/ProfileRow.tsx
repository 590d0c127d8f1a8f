import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompanySelection } from "../../auth/membership-context";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { formatRole } from "./format-role";

/** The user's name, role and company. Without `onPress` the row is static. */
export function ProfileRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { account, membership } = useCompanySelection();
  const { role, company } = membership;
  // A contact can act for several clients, and the membership names only the first.
  const name = role === "client" ? account.email : membership.name;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${formatRole(t, role)} · ${company.name}`}
      onPress={onPress}
    />
  );
}
