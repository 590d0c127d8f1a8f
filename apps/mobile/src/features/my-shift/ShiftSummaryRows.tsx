import { sumBreakSeconds } from "@tidyshift/domain/rules/breaks";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { isVisitVerified } from "@tidyshift/domain/rules/visit-verification";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import { formatDuration } from "@tidyshift/locales/formatters";
import BellIcon from "lucide-react-native/icons/bell";
import CameraIcon from "lucide-react-native/icons/camera";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { listCountedEntries } from "../my-schedule/own-schedule";
import { useOwnSchedule } from "../my-schedule/useOwnSchedule";

const NOTICE_POLL_MILLISECONDS = 3000;

/** What became of the shift's entries, breaks, checklist, damage reports and finish notice. */
export function ShiftSummaryRows({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { checklist, finishNotice } = shift;
  const schedule = useOwnSchedule(
    finishNotice?.sentAt === null ? NOTICE_POLL_MILLISECONDS : undefined,
  ).data;
  const pendingEvents = useOutboxState().pendingEvents.filter(
    ({ shiftId }) => shiftId === shift.id,
  );
  const damageReports =
    schedule?.damageReports.filter(({ shiftId }) => shiftId === shift.id) ?? [];
  const timeEntries = listCountedEntries(shift);
  const breakSeconds = timeEntries.reduce(
    (totalSeconds, timeEntry) => totalSeconds + sumBreakSeconds(timeEntry),
    0,
  );
  const isClockEventPending = pendingEvents.some(
    ({ type }) => type === "clockIn" || type === "clockOut",
  );

  return (
    <ListGroup inset="icon">
      {isClockEventPending ? (
        <ListRow
          icon={CloudUploadIcon}
          title={t("shiftFinished.savedOnPhone")}
          value={t("sync.waiting")}
        />
      ) : (
        <EntryStatusRow timeEntries={timeEntries} />
      )}
      {breakSeconds >= MINUTE_SECONDS && (
        <ListRow
          icon={CoffeeIcon}
          iconColor="primary"
          title={t("shiftFinished.breaks")}
          value={formatDuration(breakSeconds)}
        />
      )}
      {checklist.length > 0 && (
        <ListRow
          icon={ListChecksIcon}
          iconColor="primary"
          title={t("myShift.checklist")}
          value={t("myShift.countOf", {
            number: checklist.filter(({ isDone }) => isDone).length,
            total: checklist.length,
          })}
        />
      )}
      {damageReports.map(({ id, occurredAt }) => (
        <ListRow
          key={id}
          icon={CameraIcon}
          iconColor="primary"
          title={t("sync.events.damageReport")}
          value={
            pendingEvents.some((event) => event.id === id)
              ? t("sync.waiting")
              : formatTime(occurredAt)
          }
        />
      ))}
      {finishNotice && (
        <ListRow
          icon={BellIcon}
          iconColor="primary"
          title={t(
            finishNotice.sentAt
              ? "shiftFinished.clientNotified"
              : "shiftFinished.notifyingClient",
          )}
          value={
            finishNotice.sentAt ? formatTime(finishNotice.sentAt) : undefined
          }
        />
      )}
    </ListGroup>
  );
}

function EntryStatusRow({
  timeEntries,
}: {
  timeEntries: TimeEntry[];
}): ReactNode {
  const { t } = useTranslation();
  if (timeEntries.some(({ status }) => status === "pending")) {
    return (
      <ListRow
        icon={HourglassIcon}
        iconColor="warning"
        title={t("myShift.pendingTitle")}
      />
    );
  }
  if (isVisitVerified(timeEntries)) {
    return (
      <ListRow
        icon={ShieldCheckIcon}
        iconColor="primary"
        title={t("shiftFinished.verified")}
        value="GPS"
      />
    );
  }
  return (
    <ListRow
      icon={CircleCheckIcon}
      iconColor="primary"
      title={t("shiftFinished.recorded")}
    />
  );
}
