import { FlashList } from "@shopify/flash-list";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../navigation/routes";
import type { OutboxState, RejectedEvent } from "../../outbox/outbox";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { EmptyState } from "../../ui/EmptyState";
import { IconText } from "../../ui/IconText";
import { ListGroupCell } from "../../ui/ListGroup";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { CallOfficeButton } from "../my-schedule/CallOfficeButton";
import { RejectedEventCard } from "./RejectedEventCard";
import { WaitingEventRow, WaitingEventsHeader } from "./WaitingEvents";

export function OutboxScreen({ navigation }: ScreenProps<"Outbox">): ReactNode {
  const { t } = useTranslation();
  const outboxState = useOutboxState();
  const { pendingEvents, rejectedEvents } = outboxState;
  return (
    <Screen>
      <NavBar title={t("sync.title")} onBack={() => navigation.goBack()} />
      {pendingEvents.length + rejectedEvents.length > 0 ? (
        <EventList {...outboxState} />
      ) : (
        <ScreenBody>
          <EmptyState
            illustration="shiftFinished"
            title={t("sync.allSent")}
            message={t("sync.allSentMessage")}
            action={{
              label: t("common.done"),
              onPress: () => navigation.goBack(),
            }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

function EventList({ pendingEvents, rejectedEvents }: OutboxState): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const hasPendingEvents = pendingEvents.length > 0;
  return (
    <FlashList
      data={pendingEvents}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListGroupCell
          isFirst={index === 0}
          isLast={index === pendingEvents.length - 1}
          inset="avatar"
        >
          <WaitingEventRow event={item} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {rejectedEvents.length > 0 && (
            <RejectedEvents rejectedEvents={rejectedEvents} />
          )}
          {hasPendingEvents && <WaitingEventsHeader />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {hasPendingEvents && (
            <IconText icon={ShieldCheckIcon}>
              {t("sync.offlineMessage")}
            </IconText>
          )}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

function RejectedEvents({
  rejectedEvents,
}: {
  rejectedEvents: RejectedEvent[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t("sync.rejectedCount", { count: rejectedEvents.length })}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t("sync.rejectedHint")}
      </Text>
      {rejectedEvents.map((rejection) => (
        <RejectedEventCard key={rejection.event.id} {...rejection} />
      ))}
      <CallOfficeButton />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: { paddingTop: spacing.md },
});
