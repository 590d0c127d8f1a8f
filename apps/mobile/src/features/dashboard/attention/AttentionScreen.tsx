import { FlashList } from "@shopify/flash-list";
import { MAX_PAGE_SIZE } from "@tidyshift/domain/limits";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ScreenProps } from "../../../navigation/routes";
import { EmptyState } from "../../../ui/EmptyState";
import { ListGroupCell } from "../../../ui/ListGroup";
import { NavBar } from "../../../ui/NavBar";
import { QueryView } from "../../../ui/QueryView";
import { Screen } from "../../../ui/Screen";
import { ScreenBody } from "../../../ui/ScreenBody";
import { SectionHeader } from "../../../ui/SectionHeader";
import { spacing } from "../../../ui/tokens";
import { useBottomInset } from "../../../ui/useBottomInset";
import { useRefreshControl } from "../../../ui/useRefreshControl";
import { useDashboard } from "../dashboard-queries";
import { renderAttentionRows } from "./attention-rows";

export function AttentionScreen({
  navigation,
  route,
}: ScreenProps<"Attention">): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;

  return (
    <Screen>
      <NavBar
        title={t(`dashboard.kinds.${kind}`)}
        onBack={() => navigation.goBack()}
      />
      <QueryView query={useDashboard(MAX_PAGE_SIZE)}>
        {({ attention }) => (
          <AttentionRowList
            rows={renderAttentionRows(attention, kind)}
            count={attention[kind].count}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** `count` exceeds the number of `rows` when the server has more items than it returns at once. */
function AttentionRowList({
  rows,
  count,
}: {
  rows: ReactElement[];
  count: number;
}): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + spacing.lg;

  if (count === 0) {
    return (
      <ScreenBody isRefreshable>
        <EmptyState
          illustration="shiftFinished"
          title={t("dashboard.allHandledTitle")}
          message={t("dashboard.allHandledMessage")}
        />
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item, index }) => (
        <ListGroupCell
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          inset="avatar"
        >
          {item}
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <SectionHeader
          title={t("dashboard.itemCount", { count })}
          detail={
            rows.length < count
              ? t("dashboard.firstItems", { total: rows.length })
              : undefined
          }
        />
      }
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
