import ArrowLeftRightIcon from "lucide-react-native/icons/arrow-left-right";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import PlusIcon from "lucide-react-native/icons/plus";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAuth } from "../../auth/auth-context";
import { useCompanySelection } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { OptionSheet } from "../../ui/OptionSheet";
import { SectionHeader } from "../../ui/SectionHeader";
import { useDisclosure } from "../../ui/useDisclosure";
import { NewCompanySheet } from "../company/NewCompanySheet";
import { ExportDataRow } from "../deletion/ExportDataRow";
import { formatRole } from "./format-role";

export function CompanySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { setInviteCode } = useAuth();
  const { account, membership } = useCompanySelection();
  const switchSheet = useDisclosure();
  const newCompanySheet = useDisclosure();
  const canManage =
    membership.role === "owner" || membership.role === "manager";

  return (
    <>
      <SectionHeader title={t("settings.company")} />
      <ListGroup inset="icon">
        {membership.role === "owner" && (
          <ListRow
            icon={BriefcaseIcon}
            title={t("settings.companyDetails")}
            onPress={() => navigation.navigate("CompanyForm")}
          />
        )}
        {canManage && (
          <ListRow
            icon={FileSpreadsheetIcon}
            title={t("settings.import")}
            onPress={() => navigation.navigate("Import")}
          />
        )}
        {membership.role === "owner" && <ExportDataRow />}
        {account.memberships.length > 1 && (
          <ListRow
            icon={ArrowLeftRightIcon}
            title={t("settings.switchCompany")}
            onPress={switchSheet.open}
          />
        )}
        <ListRow
          icon={TicketIcon}
          title={t("settings.enterInviteCode")}
          onPress={() => setInviteCode("")}
        />
        <ListRow
          icon={PlusIcon}
          title={t("settings.createCompany")}
          onPress={newCompanySheet.open}
        />
      </ListGroup>
      {switchSheet.isOpen && <SwitchCompanySheet onClose={switchSheet.close} />}
      {newCompanySheet.isOpen && (
        <NewCompanySheet onClose={newCompanySheet.close} />
      )}
    </>
  );
}

function SwitchCompanySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { account, membership, selectCompany } = useCompanySelection();

  return (
    <OptionSheet
      title={t("settings.switchCompany")}
      options={account.memberships.map(({ companyId, company, role }) => ({
        value: companyId,
        label: company.name,
        description: formatRole(t, role),
      }))}
      value={membership.companyId}
      onChange={selectCompany}
      onClose={onClose}
    />
  );
}
