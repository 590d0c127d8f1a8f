import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ActivityEvent } from "@tidyshift/domain/schemas/activity-events";
import type { Formatters } from "@tidyshift/locales/formatters";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation, type StackRoutes } from "../../navigation/routes";
import { ActivityRow } from "./ActivityRow";
import { ChangeList } from "./ChangeList";
import { describeChanges } from "./describe-changes";

/** Returns the function that opens the event's record, unless the event deleted it or imported several. */
function createOpenHandler(
  navigation: NativeStackNavigationProp<StackRoutes>,
  { action, entityType, entityId, details }: ActivityEvent,
): (() => void) | undefined {
  const isImport = entityType !== "shift" && details.recordCount !== undefined;
  if (action.endsWith("deleted") || isImport) {
    return undefined;
  }
  switch (entityType) {
    case "shift":
      return () => navigation.navigate("ShiftOverview", { shiftId: entityId });
    case "time_entry":
      return () =>
        navigation.navigate("TimeEntryDetail", { timeEntryId: entityId });
    case "damage_report":
      return () =>
        navigation.navigate("DamageReportDetail", { damageReportId: entityId });
    case "site":
      return () => navigation.navigate("SiteForm", { siteId: entityId });
    case "client":
      return () => navigation.navigate("ClientForm", { clientId: entityId });
    case "member":
      return () => navigation.navigate("MemberForm", { memberId: entityId });
    case "absence":
      return () => navigation.navigate("AbsenceForm", { absenceId: entityId });
    default:
      return undefined;
  }
}

/** ["Luka Marić", "Iskra School, 11 Jan"]. The actor's own name is not repeated beside a site. */
function describeRecord(
  t: TFunction,
  { formatDate, formatLocalDate }: Formatters,
  { details, actorName }: ActivityEvent,
): string[] {
  const { name, siteName, shiftStart, recordCount, effectiveFrom } = details;
  const isActorAtSite = name === actorName && siteName !== undefined;
  return [
    !isActorAtSite && name,
    [siteName, shiftStart && formatDate(shiftStart, "dayMonth")]
      .filter(Boolean)
      .join(", "),
    recordCount && t("activity.recordCount", { number: recordCount }),
    effectiveFrom &&
      t("activity.effectiveFrom", {
        date: formatLocalDate(effectiveFrom, "dayMonthYear"),
      }),
  ].filter((part): part is string => Boolean(part));
}

export function ActivityEventRow({
  event,
}: {
  event: ActivityEvent;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatters = useFormatters();
  const { changes = [], reason } = event.details;

  return (
    <ActivityRow
      actorName={event.actorName}
      actorFirstName={event.actorFirstName}
      action={event.action}
      time={formatters.formatTime(event.at)}
      details={describeRecord(t, formatters, event)}
      reason={reason}
      onPress={createOpenHandler(navigation, event)}
    >
      <ChangeList changes={describeChanges(t, formatters, changes)} />
    </ActivityRow>
  );
}
