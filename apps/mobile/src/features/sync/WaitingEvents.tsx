import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { toast } from "sonner-native";
import { useIsOnline } from "../../api/device-state";
import { useStackNavigation } from "../../navigation/routes";
import type { OutboxEvent } from "../../outbox/outbox-events";
import { useOutbox, useOutboxState } from "../../outbox/OutboxProvider";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import { TextLink } from "../../ui/TextLink";
import { EventRow } from "./EventRow";
import { RejectedEventsBanner } from "./SyncBanner";

const PREVIEW_ROW_COUNT = 3;
// On a narrower screen the text needs the row, and the heading already says that the events are waiting.
const MIN_WIDTH_FOR_CHIP = 360;

/** The banner for rejected events and the first waiting ones. Renders nothing if all is sent. */
export function WaitingEvents(): ReactNode {
  return (
    <>
      <RejectedEventsBanner />
      <WaitingEventPreview />
    </>
  );
}

/** The first events that could not be sent at once. */
export function WaitingEventPreview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { pendingEvents, isDelayed } = useOutboxState();
  return (
    isDelayed && (
      <>
        <WaitingEventsHeader />
        <ListGroup inset="avatar">
          {pendingEvents.slice(0, PREVIEW_ROW_COUNT).map((event) => (
            <WaitingEventRow key={event.id} event={event} />
          ))}
          {pendingEvents.length > PREVIEW_ROW_COUNT && (
            <ListRow
              title={t("sync.showAll")}
              onPress={() => navigation.navigate("Outbox")}
            />
          )}
        </ListGroup>
      </>
    )
  );
}

export function WaitingEventsHeader(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const count = useOutboxState().pendingEvents.length;

  function retrySending(): void {
    outbox.retryNow();
    toast.info(t(isOnline ? "sync.sending" : "sync.stillOffline"));
  }

  return (
    <SectionHeader title={t("sync.waitingCount", { count })}>
      <TextLink label={t("sync.tryNow")} onPress={retrySending} />
    </SectionHeader>
  );
}

export function WaitingEventRow({ event }: { event: OutboxEvent }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <EventRow
      event={event}
      trailing={
        width / fontScale >= MIN_WIDTH_FOR_CHIP && (
          <StatusChip
            label={t("sync.waiting")}
            icon={CloudUploadIcon}
            tone="neutral"
          />
        )
      }
    />
  );
}
