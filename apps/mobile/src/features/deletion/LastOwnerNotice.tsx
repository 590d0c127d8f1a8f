import type { DeletionBlockers } from "@tidyshift/domain/schemas/deletion";
import ArrowLeftRightIcon from "lucide-react-native/icons/arrow-left-right";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompanySelection } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";

/** Leads the only owner of a company to what must happen before their account can be deleted. */
export function LastOwnerNotice({
  soleOwnedCompanies,
}: DeletionBlockers): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { membership, selectCompany } = useCompanySelection();
  const ownsSelectedCompany = soleOwnedCompanies.some(
    ({ id }) => id === membership.companyId,
  );

  return (
    <ScreenBody>
      <Banner
        tone="warning"
        icon={KeyRoundIcon}
        title={t("deletion.lastOwner.title")}
        message={soleOwnedCompanies.map(({ name }) => name).join("\n")}
      />
      <SectionHeader title={t("deletion.lastOwner.options")} />
      <ListGroup inset="icon">
        <ListRow
          icon={UsersIcon}
          title={t("deletion.lastOwner.transfer")}
          subtitle={t("deletion.lastOwner.transferHint")}
          onPress={
            ownsSelectedCompany
              ? () => navigation.popTo("Tabs", { screen: "TeamTab" })
              : undefined
          }
        />
        <ListRow
          icon={Trash2Icon}
          title={t("deletion.company.title")}
          subtitle={t("deletion.lastOwner.deleteHint")}
          onPress={
            ownsSelectedCompany
              ? () => navigation.replace("DeleteCompany")
              : undefined
          }
        />
      </ListGroup>
      {!ownsSelectedCompany && (
        <ListGroup inset="icon">
          {soleOwnedCompanies.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={ArrowLeftRightIcon}
              title={t("settings.switchCompany")}
              value={name}
              onPress={() => selectCompany(id)}
            />
          ))}
        </ListGroup>
      )}
    </ScreenBody>
  );
}
