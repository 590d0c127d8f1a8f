import CheckIcon from "lucide-react-native/icons/check";
import PlusIcon from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { EmptyState } from "../../ui/EmptyState";
import { Fab } from "../../ui/Fab";
import { ListRow } from "../../ui/ListRow";
import { PagedList } from "../../ui/PagedList";
import { ListSearchField } from "../../ui/SearchField";
import { StatusChip } from "../../ui/StatusChip";
import { ImportButton } from "../import/ImportButton";
import { useClients } from "./client-queries";

export function ClientList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [search, setSearch] = useState("");
  const clientsQuery = useClients(search);
  const totalCount = clientsQuery.data?.firstPage?.totalCount ?? 0;
  const hasNoClients =
    search === "" && clientsQuery.isSuccess && totalCount === 0;
  const addAction = {
    label: t("clients.add"),
    onPress: () => navigation.navigate("ClientForm"),
  };

  return (
    <>
      {!hasNoClients && (
        <ListSearchField
          placeholder={t("clients.search")}
          onSearch={setSearch}
        />
      )}
      <PagedList
        query={clientsQuery}
        errorTitle={t("clients.loadError")}
        search={search}
        inset="avatar"
        hasFab
        getSection={() => ({
          title: t("clients.count", { count: totalCount }),
        })}
        renderRow={(client) => (
          <ListRow
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={t("clients.siteCount", { count: client.siteCount })}
            badge={
              client.portalEnabled && (
                <StatusChip
                  label={t("clients.portalChip")}
                  icon={CheckIcon}
                  tone="success"
                />
              )
            }
            onPress={() =>
              navigation.navigate("ClientForm", { clientId: client.id })
            }
          />
        )}
        empty={
          <EmptyState
            illustration="emptyTeam"
            title={t("clients.emptyTitle")}
            message={t("clients.emptyMessage")}
            action={{ ...addAction, icon: PlusIcon }}
          >
            <ImportButton />
          </EmptyState>
        }
      />
      {totalCount > 0 && <Fab {...addAction} />}
    </>
  );
}
