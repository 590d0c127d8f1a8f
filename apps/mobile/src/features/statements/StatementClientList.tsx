import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { ListRow } from "../../ui/ListRow";
import { PagedList } from "../../ui/PagedList";
import { SearchField } from "../../ui/SearchField";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useClients } from "../clients/client-queries";

/** Asks whose statement to show. */
export function StatementClientList({
  onSelect,
}: {
  onSelect: (clientId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [search, setSearch] = useState("");

  return (
    <>
      <View style={styles.header}>
        <SearchField placeholder={t("clients.search")} onSearch={setSearch} />
        <ConnectionNotice />
      </View>
      <PagedList
        query={useClients(search)}
        search={search}
        inset="avatar"
        header={
          <Text variant="bodySmall" color="textSecondary">
            {t("statements.introMessage")}
          </Text>
        }
        renderRow={({ id, name, siteCount }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t("clients.siteCount", { count: siteCount })}
            onPress={() => onSelect(id)}
          />
        )}
        empty={
          <EmptyState
            illustration="emptyTeam"
            title={t("clients.emptyTitle")}
            message={t("clients.emptyMessage")}
            action={{
              label: t("clients.add"),
              onPress: () => navigation.navigate("ClientForm"),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
