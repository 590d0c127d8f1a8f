import LogOutIcon from "lucide-react-native/icons/log-out";
import MailIcon from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompanySelection } from "../../auth/membership-context";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { useDisclosure } from "../../ui/useDisclosure";
import { SignOutSheet } from "../sync/SignOutSheet";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { account } = useCompanySelection();
  const signOutSheet = useDisclosure();

  return (
    <>
      <SectionHeader title={t("settings.account")} />
      <ListGroup inset="icon">
        <ListRow
          icon={MailIcon}
          title={t("common.email")}
          value={account.email}
        />
        <ListRow
          icon={LogOutIcon}
          title={t("common.signOut")}
          variant="action"
          onPress={signOutSheet.open}
        />
      </ListGroup>
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </>
  );
}
