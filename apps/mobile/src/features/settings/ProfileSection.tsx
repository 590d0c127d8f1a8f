import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import LanguagesIcon from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useLanguage } from "../../i18n/language";
import { LanguageSheet } from "../../i18n/LanguageSheet";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { ProfileRow } from "./ProfileRow";

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { role } = useMembership();
  const { language, setLanguage } = useLanguage();
  const languageSheet = useDisclosure();
  // A client's details are the company's record, which only the company edits.
  const openProfile =
    role === "client" ? undefined : () => navigation.navigate("ProfileForm");

  return (
    <>
      <ListGroup>
        <ProfileRow onPress={openProfile} />
        <ListRow
          icon={LanguagesIcon}
          title={t("common.language")}
          value={LANGUAGE_NAMES[language]}
          onPress={languageSheet.open}
        />
      </ListGroup>
      {languageSheet.isOpen && (
        <LanguageSheet
          value={language}
          onChange={setLanguage}
          onClose={languageSheet.close}
        />
      )}
    </>
  );
}
