import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { Fab } from "../../ui/Fab";
import { FilterChip, FilterRow } from "../../ui/FilterChip";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { ListSearchField } from "../../ui/SearchField";
import { TabHeader } from "../../ui/TabHeader";
import { ImportButton } from "../import/ImportButton";
import { useMembers } from "./member-queries";
import { MemberRow } from "./MemberRow";

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [search, setSearch] = useState("");
  const [isActive, setIsActive] = useState(true);
  const membersQuery = useMembers(search, { isActive });
  const totalCount = membersQuery.data?.firstPage?.totalCount ?? 0;
  const deactivatedCount =
    useMembers("", { isActive: false }).data?.firstPage?.totalCount ?? 0;
  const isOnlyMember =
    isActive &&
    search === "" &&
    totalCount === 1 &&
    !membersQuery.isPlaceholderData;

  return (
    <Screen>
      <TabHeader title={t("tabs.team")} />
      {!isOnlyMember && (
        <ListSearchField placeholder={t("team.search")} onSearch={setSearch} />
      )}
      {(deactivatedCount > 0 || !isActive) && (
        <FilterRow>
          <FilterChip
            label={t("team.activeFilter")}
            isSelected={isActive}
            onPress={() => setIsActive(true)}
          />
          <FilterChip
            label={t("team.deactivatedFilter")}
            icon={UserRoundXIcon}
            isSelected={!isActive}
            onPress={() => setIsActive(false)}
          />
        </FilterRow>
      )}
      <PagedList
        query={membersQuery}
        errorTitle={t("team.loadError")}
        search={search}
        inset="avatar"
        hasFab
        header={
          isOnlyMember ? (
            <EmptyState
              illustration="emptyTeam"
              title={t("team.emptyTitle")}
              message={t("team.emptyMessage")}
            >
              <ImportButton />
            </EmptyState>
          ) : undefined
        }
        getSection={() => ({ title: t("team.count", { count: totalCount }) })}
        renderRow={(member) => (
          <MemberRow
            member={member}
            onPress={() =>
              navigation.navigate("MemberForm", { memberId: member.id })
            }
          />
        )}
        empty={
          <EmptyState
            illustration="emptyTeam"
            title={t("team.noDeactivatedTitle")}
            message={t("team.noDeactivatedMessage")}
          />
        }
      />
      {totalCount > 0 && isActive && (
        <Fab
          label={t("team.add")}
          onPress={() => navigation.navigate("MemberForm")}
        />
      )}
    </Screen>
  );
}
