import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { SiteRow } from "../sites/SiteRow";
import { useSitesWithoutPin } from "./import-requests";

export function SitesWithoutPinScreen({
  navigation,
}: ScreenProps<"SitesWithoutPin">): ReactNode {
  const { t } = useTranslation();
  const sitesQuery = useSitesWithoutPin();

  return (
    <Screen>
      <NavBar
        title={t("import.pinsTitle")}
        onBack={() => navigation.goBack()}
      />
      <PagedList
        query={sitesQuery}
        errorTitle={t("sites.loadError")}
        inset="thumbnail"
        renderRow={(site) => <SiteRow site={site} />}
        empty={
          <EmptyState
            illustration="emptySites"
            title={t("import.pinsDoneTitle")}
            message={t("import.pinsDoneMessage")}
            action={{
              label: t("common.done"),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}
