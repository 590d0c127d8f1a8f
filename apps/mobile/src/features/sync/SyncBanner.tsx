import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeErrorCode } from "../../api/api-error";
import { useStackNavigation } from "../../navigation/routes";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";

export function RejectedEventsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { rejectedEvents } = useOutboxState();
  const lastRejection = rejectedEvents.at(-1);
  return (
    lastRejection && (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={t("sync.rejectedCount", { count: rejectedEvents.length })}
        message={describeErrorCode(t, lastRejection.errorCode)}
        action={{
          label: t("sync.seeWhy"),
          onPress: () => navigation.navigate("Outbox"),
        }}
      />
    )
  );
}

/** A short summary of what is waiting or was rejected. Renders nothing if all is sent. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { pendingEvents, isDelayed } = useOutboxState();
  return (
    <>
      <RejectedEventsBanner />
      {isDelayed && (
        <ListGroup>
          <ListRow
            icon={CloudUploadIcon}
            title={t("sync.waitingCount", { count: pendingEvents.length })}
            onPress={() => navigation.navigate("Outbox")}
          />
        </ListGroup>
      )}
    </>
  );
}
