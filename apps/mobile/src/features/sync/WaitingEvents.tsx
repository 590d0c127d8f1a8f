import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useIsOnline } from "../../api/device-state";
import { useStackNavigation } from "../../navigation/routes";
import { useOutbox, useOutboxState } from "../../outbox/OutboxProvider";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import { TextLink } from "../../ui/TextLink";
import { EventRow } from "./EventRow";
import { RejectedEventsBanner } from "./SyncBanner";

const PREVIEW_ROW_COUNT = 3;

/** Lists the events that could not be sent at once, after a banner for rejected ones. Renders nothing if all is sent. */
export function WaitingEvents(): ReactNode {
  const { isDelayed } = useOutboxState();
  return (
    <>
      <RejectedEventsBanner />
      {isDelayed && <WaitingEventList maxRowCount={PREVIEW_ROW_COUNT} />}
    </>
  );
}

export function WaitingEventList({
  maxRowCount = Infinity,
}: {
  maxRowCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { pendingEvents } = useOutboxState();

  function retrySending(): void {
    outbox.retryNow();
    toast.info(t(isOnline ? "sync.sending" : "sync.stillOffline"));
  }

  return (
    <>
      <SectionHeader
        title={t("sync.waitingCount", { count: pendingEvents.length })}
      >
        <TextLink label={t("sync.tryNow")} onPress={retrySending} />
      </SectionHeader>
      <ListGroup inset="avatar">
        {pendingEvents.slice(0, maxRowCount).map((event) => (
          <EventRow
            key={event.id}
            event={event}
            trailing={
              <StatusChip
                label={t("sync.waiting")}
                icon={CloudUploadIcon}
                tone="neutral"
              />
            }
          />
        ))}
        {pendingEvents.length > maxRowCount && (
          <ListRow
            title={t("sync.showAll")}
            onPress={() => navigation.navigate("Outbox")}
          />
        )}
      </ListGroup>
    </>
  );
}
