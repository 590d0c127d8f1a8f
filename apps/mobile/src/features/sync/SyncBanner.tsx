import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";

export function RejectedEventsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useOutboxState().rejectedEvents.length;
  return (
    count > 0 && (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={t("sync.rejectedCount", { count })}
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
