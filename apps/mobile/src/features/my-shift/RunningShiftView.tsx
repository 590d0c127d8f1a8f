import type { Site } from "@tidyshift/domain/schemas/sites";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../../api/device-state";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import type { RunningShift } from "../my-schedule/own-schedule";
import { RejectedEventsBanner } from "../sync/SyncBanner";
import { WaitingEventPreview } from "../sync/WaitingEvents";
import { BreakRow } from "./BreakRow";
import { FinishNoteRow } from "./FinishNoteRow";
import { ReportDamageRow } from "./ReportDamageRow";
import { RunningShiftButton } from "./RunningShiftButton";
import { ShiftChecklist } from "./ShiftChecklist";
import { SiteInstructions, SiteInstructionsSheet } from "./SiteInstructions";
import { TimerPanel } from "./TimerPanel";

export function RunningShiftView({
  shift,
  timeEntry,
  site,
  now,
}: RunningShift & { site: Site | undefined; now: Date }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isDelayed } = useOutboxState();
  const instructionsSheet = useDisclosure();
  const hasChecklist = shift.checklist.length > 0;

  return (
    <Screen isEdgeToEdge>
      <TimerPanel
        shift={shift}
        timeEntry={timeEntry}
        now={now}
        onShowInstructions={instructionsSheet.open}
      />
      <ScreenBody isRefreshable contentStyle={styles.body}>
        {(!isOnline || isDelayed) && (
          <Banner
            tone="warning"
            icon={CloudOffIcon}
            title={t("sync.offlineTitle")}
            message={t("sync.offlineMessage")}
          />
        )}
        {timeEntry.status === "pending" && (
          <Banner
            tone="warning"
            icon={HourglassIcon}
            title={t("myShift.pendingTitle")}
            message={t("myShift.pendingMessage")}
          />
        )}
        <RejectedEventsBanner />
        {hasChecklist && <ShiftChecklist shift={shift} />}
        <ListGroup inset="icon">
          <BreakRow shift={shift} timeEntry={timeEntry} />
          <ReportDamageRow shiftId={shift.id} />
          <FinishNoteRow
            key={timeEntry.id}
            shift={shift}
            timeEntry={timeEntry}
          />
        </ListGroup>
        {/* Below the controls, so that a new row does not move them under the finger. */}
        <WaitingEventPreview />
        {!hasChecklist && <SiteInstructions site={site} />}
      </ScreenBody>
      <StickyFooter>
        <RunningShiftButton shift={shift} timeEntry={timeEntry} />
      </StickyFooter>
      {instructionsSheet.isOpen && (
        <SiteInstructionsSheet
          shift={shift}
          site={site}
          onClose={instructionsSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
