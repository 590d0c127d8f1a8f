import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TabHeader } from "../../ui/TabHeader";
import { ClientList } from "../clients/ClientList";
import { SiteList } from "./SiteList";

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<"sites" | "clients">("sites");
  const options = [
    { value: "sites" as const, label: t("tabs.sites") },
    { value: "clients" as const, label: t("tabs.clients") },
  ];

  return (
    <Screen>
      <TabHeader
        title={t(`tabs.${listName}`)}
        action={
          <SegmentedControl
            options={options}
            value={listName}
            onChange={setListName}
          />
        }
      />
      {listName === "sites" ? <SiteList /> : <ClientList />}
    </Screen>
  );
}
