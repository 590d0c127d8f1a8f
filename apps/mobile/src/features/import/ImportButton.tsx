import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Button } from "../../ui/Button";

/** Offers the import beside an empty list. */
export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      label={t("settings.import")}
      variant="text"
      size="small"
      onPress={() => navigation.navigate("Import")}
    />
  );
}
