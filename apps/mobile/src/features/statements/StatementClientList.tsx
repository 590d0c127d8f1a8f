import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { EmptyState } from "../../ui/EmptyState";
import { ListRow } from "../../ui/ListRow";
import { PagedList } from "../../ui/PagedList";
import { ListSearchField } from "../../ui/SearchField";
import { Text } from "../../ui/Text";
import { useClients } from "../clients/client-queries";
import { SavedListNotice } from "../filters/SavedListNotice";

/** Asks whose statement to show. */
export function StatementClientList({
  onSelect,
}: {
  onSelect: (clientId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [search, setSearch] = useState("");
  const query = useClients(search);

  return (
    <>
      <ListSearchField placeholder={t("clients.search")} onSearch={setSearch} />
      <SavedListNotice query={query} />
      <PagedList
        query={query}
        errorTitle={t("clients.loadError")}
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
