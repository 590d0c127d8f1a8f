import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { describeErrorCode } from "../../api/api-error";
import { useStackNavigation } from "../../navigation/routes";
import type { RejectedEvent } from "../../outbox/outbox";
import { listUploadedPhotoIds } from "../../outbox/outbox-events";
import { useOutbox } from "../../outbox/OutboxProvider";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { IconText } from "../../ui/IconText";
import { ListGroup } from "../../ui/ListGroup";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useExclusiveAction } from "../../ui/useExclusiveAction";
import { useOwnSchedule } from "../my-schedule/useOwnSchedule";
import { EventRow } from "./EventRow";

export function RejectedEventCard({
  event,
  errorCode,
}: RejectedEvent): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const outbox = useOutbox();
  const { queuedPhotos } = usePorts();
  const removeSheet = useDisclosure();
  // The reason screen needs the shift. Without it, the server accepts the late clock-in with a flag.
  const isShiftInSchedule = useOwnSchedule().data?.shifts.some(
    ({ id }) => id === event.shiftId,
  );

  const resend = useExclusiveAction(async () => {
    if (
      event.type === "clockIn" &&
      errorCode === "reason_required" &&
      isShiftInSchedule
    ) {
      navigation.navigate("ClockInReason", {
        shiftId: event.shiftId,
        position: event.position,
        rejectedEventId: event.id,
      });
      return;
    }
    await outbox.enqueue(event).then(
      () => outbox.removeRejectedEvent(event.id),
      () => toast.error(t("sync.storageFailed")),
    );
  });

  function removeEvent(): void {
    outbox.removeRejectedEvent(event.id);
    listUploadedPhotoIds(event).forEach(queuedPhotos.remove);
  }

  return (
    <ListGroup>
      <View>
        <EventRow event={event} />
        <View style={styles.details}>
          {event.type === "damageReport" && (
            <Text variant="bodySmall">{event.description}</Text>
          )}
          <IconText icon={CircleAlertIcon} color="danger">
            {describeErrorCode(t, errorCode)}
          </IconText>
          <View style={styles.buttons}>
            <Button
              label={t("sync.remove")}
              variant="neutral"
              size="small"
              style={styles.button}
              onPress={removeSheet.open}
            />
            <Button
              label={t("sync.sendAgain")}
              variant="neutral"
              size="small"
              style={styles.button}
              onPress={resend.run}
            />
          </View>
        </View>
        {removeSheet.isOpen && (
          <ConfirmSheet
            title={t("sync.removeTitle")}
            message={t("sync.removeMessage")}
            confirmLabel={t("sync.removeConfirm")}
            isDestructive
            onConfirm={removeEvent}
            onClose={removeSheet.close}
          />
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
