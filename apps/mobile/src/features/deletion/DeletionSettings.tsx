import Trash2Icon from "lucide-react-native/icons/trash-2";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";

export function DeletionSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useMembership().role === "owner";

  return (
    <>
      <ListGroup inset="icon">
        <ListRow
          icon={UserXIcon}
          title={t("deletion.account.title")}
          variant="danger"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
        {isOwner && (
          <ListRow
            icon={Trash2Icon}
            title={t("deletion.company.title")}
            variant="danger"
            onPress={() => navigation.navigate("DeleteCompany")}
          />
        )}
      </ListGroup>
      {isOwner && (
        <Text variant="caption" color="textSecondary">
          {t("deletion.company.hint")}
        </Text>
      )}
    </>
  );
}
