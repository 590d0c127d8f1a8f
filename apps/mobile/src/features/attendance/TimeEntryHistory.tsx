import { getEntryChangeAction } from "@tidyshift/domain/rules/entry-change-action";
import type { TimeEntryChange } from "@tidyshift/domain/schemas/attendance";
import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { ActivityRow } from "../activity/ActivityRow";
import { EntryChangeList } from "./EntryChangeList";

/** Every change by a manager, newest first. */
export function TimeEntryHistory({
  history,
}: {
  history: TimeEntryChange[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  if (history.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("attendance.history")} />
      <ListGroup inset="badge">
        {[...history]
          .reverse()
          .map(({ id, changedByName, changedAt, before, after, reason }) => (
            <ActivityRow
              key={id}
              actorName={changedByName}
              action={getEntryChangeAction(before, after)}
              time={formatTime(changedAt)}
              details={[capitalizeText(formatDate(changedAt, "medium"))]}
              reason={reason}
            >
              <EntryChangeList before={before} after={after} />
            </ActivityRow>
          ))}
      </ListGroup>
    </>
  );
}
