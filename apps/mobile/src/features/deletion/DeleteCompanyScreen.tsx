import ArchiveIcon from "lucide-react-native/icons/archive";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { SectionHeader } from "../../ui/SectionHeader";
import { ConsequenceRow } from "./ConsequenceRow";
import { useDeleteCompany } from "./deletion-requests";
import { DeletionForm } from "./DeletionForm";
import { ExportDataRow } from "./ExportDataRow";

export function DeleteCompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { company } = useMembership();
  const deleteCompany = useDeleteCompany();

  return (
    <Screen>
      <NavBar
        title={t("deletion.company.title")}
        isModal
        onBack={() => navigation.goBack()}
      />
      <DeletionForm
        expectedText={company.name}
        submitLabel={t("deletion.company.submit")}
        onDelete={deleteCompany}
      >
        <Banner
          tone="warning"
          icon={ArchiveIcon}
          title={t("deletion.company.exportTitle")}
          message={t("deletion.company.retention")}
        />
        <ListGroup>
          <ExportDataRow />
        </ListGroup>
        <SectionHeader title={t("deletion.consequences")} />
        <ListGroup inset="icon">
          <ConsequenceRow icon={Trash2Icon} text={t("deletion.company.data")} />
          <ConsequenceRow
            icon={UserXIcon}
            text={t("deletion.company.accounts")}
          />
          <ConsequenceRow
            icon={CreditCardIcon}
            text={t("deletion.company.subscription")}
          />
        </ListGroup>
      </DeletionForm>
    </Screen>
  );
}
