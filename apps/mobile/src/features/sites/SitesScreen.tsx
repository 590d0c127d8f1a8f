import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TabHeader } from "../../ui/TabHeader";
import { spacing } from "../../ui/tokens";
import { ClientList } from "../clients/ClientList";
import { SiteList } from "./SiteList";

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<"sites" | "clients">("sites");
  const [search, setSearch] = useState("");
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
      <View style={styles.search}>
        <SearchField
          placeholder={t(`${listName}.search`)}
          onSearch={setSearch}
        />
      </View>
      {listName === "sites" ? (
        <SiteList search={search} />
      ) : (
        <ClientList search={search} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
