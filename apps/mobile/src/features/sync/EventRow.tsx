import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import CameraIcon from "lucide-react-native/icons/camera";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import PlayIcon from "lucide-react-native/icons/play";
import SquareIcon from "lucide-react-native/icons/square";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import {
  listUploadedPhotoIds,
  type OutboxEvent,
} from "../../outbox/outbox-events";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { radii } from "../../ui/tokens";
import { useToday } from "../../ui/useNow";
import { Photo } from "../photos/Photo";

const EVENT_ICONS = {
  clockIn: PlayIcon,
  clockOut: SquareIcon,
  breakStart: CoffeeIcon,
  breakEnd: CoffeeIcon,
  checklist: ListChecksIcon,
  finishPhoto: CameraIcon,
  finishPhotoRemoval: Trash2Icon,
  damageReport: CameraIcon,
};

export function EventRow({
  event,
  trailing,
}: {
  event: OutboxEvent;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const [photoId] = listUploadedPhotoIds(event);
  const date = toLocalDate(event.occurredAt, timezone);
  const day = date === useToday() ? "" : `${formatDay(date)}, `;
  const subject = event.type === "checklist" ? event.label : event.siteName;

  return (
    <ListRow
      leading={
        photoId === undefined ? (
          <IconTile icon={EVENT_ICONS[event.type]} tone="neutral" />
        ) : (
          <Photo photoId={photoId} style={styles.photo} />
        )
      }
      title={t(`sync.events.${event.type}`)}
      subtitle={`${day}${formatTime(event.occurredAt)} · ${subject}`}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 40, height: 40, borderRadius: radii.md },
});
