import ArchiveIcon from "lucide-react-native/icons/archive";
import PlusIcon from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { Fab } from "../../ui/Fab";
import { FilterChip, FilterRow } from "../../ui/FilterChip";
import { PagedList } from "../../ui/PagedList";
import { ListSearchField } from "../../ui/SearchField";
import { ImportButton } from "../import/ImportButton";
import { useSites } from "./site-queries";
import { SiteRow } from "./SiteRow";

export function SiteList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { financeAccess } = useMembership();
  const [search, setSearch] = useState("");
  const [isArchived, setIsArchived] = useState(false);
  const sitesQuery = useSites(search, { isArchived });
  const totalCount = sitesQuery.data?.firstPage?.totalCount ?? 0;
  const archivedCount =
    useSites("", { isArchived: true }).data?.firstPage?.totalCount ?? 0;
  const hasNoSites =
    search === "" && sitesQuery.isSuccess && totalCount + archivedCount === 0;
  const addAction = {
    label: t("sites.add"),
    onPress: () => navigation.navigate("SiteForm"),
  };

  return (
    <>
      {!hasNoSites && (
        <ListSearchField placeholder={t("sites.search")} onSearch={setSearch} />
      )}
      {(archivedCount > 0 || isArchived) && (
        <FilterRow>
          <FilterChip
            label={t("sites.activeFilter")}
            isSelected={!isArchived}
            onPress={() => setIsArchived(false)}
          />
          <FilterChip
            label={t("sites.archivedFilter")}
            icon={ArchiveIcon}
            isSelected={isArchived}
            onPress={() => setIsArchived(true)}
          />
        </FilterRow>
      )}
      <PagedList
        query={sitesQuery}
        errorTitle={t("sites.loadError")}
        search={search}
        inset="thumbnail"
        hasFab
        getSection={() => ({
          title: t("clients.siteCount", { count: totalCount }),
          detail: financeAccess ? t("sites.price") : undefined,
        })}
        renderRow={(site) => <SiteRow site={site} />}
        empty={
          isArchived ? (
            <EmptyState
              illustration="emptySites"
              title={t("sites.noArchivedTitle")}
              message={t("sites.noArchivedMessage")}
            />
          ) : (
            <EmptyState
              illustration="emptySites"
              title={t("sites.emptyTitle")}
              message={t("sites.emptyMessage")}
              action={{ ...addAction, icon: PlusIcon }}
            >
              <ImportButton />
            </EmptyState>
          )
        }
      />
      {totalCount > 0 && !isArchived && <Fab {...addAction} />}
    </>
  );
}
