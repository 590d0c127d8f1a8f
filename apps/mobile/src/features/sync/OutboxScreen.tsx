import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { EmptyState } from "../../ui/EmptyState";
import { IconText } from "../../ui/IconText";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { CallOfficeButton } from "../my-schedule/CallOfficeButton";
import { RejectedEventCard } from "./RejectedEventCard";
import { WaitingEventList } from "./WaitingEvents";

export function OutboxScreen({ navigation }: ScreenProps<"Outbox">): ReactNode {
  const { t } = useTranslation();
  const { pendingEvents, rejectedEvents } = useOutboxState();
  return (
    <Screen>
      <NavBar title={t("sync.title")} onBack={() => navigation.goBack()} />
      <ScreenBody>
        {rejectedEvents.length > 0 && (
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
        )}
        {pendingEvents.length > 0 && (
          <>
            <WaitingEventList />
            <IconText icon={ShieldCheckIcon}>
              {t("sync.offlineMessage")}
            </IconText>
          </>
        )}
        {pendingEvents.length + rejectedEvents.length === 0 && (
          <EmptyState
            illustration="shiftFinished"
            title={t("sync.allSent")}
            message={t("sync.allSentMessage")}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
