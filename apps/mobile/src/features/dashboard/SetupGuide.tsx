import type { SetupProgress } from "@tidyshift/domain/schemas/dashboard";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ListGroup } from "../../ui/ListGroup";
import { ProgressBar } from "../../ui/ProgressBar";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { StickyFooter } from "../../ui/StickyFooter";
import { TextLink } from "../../ui/TextLink";
import { spacing } from "../../ui/tokens";
import { PlanBanner } from "../plan/PlanBanner";
import { useSites } from "../sites/site-queries";
import { DoneStepRow, PendingStepRow } from "./SetupStepRows";

const STEPS = {
  site: { flag: "hasSite", illustration: "emptySites", screen: "SiteForm" },
  team: { flag: "hasTeam", illustration: "emptyTeam", screen: "MemberForm" },
  shift: {
    flag: "hasShift",
    illustration: "emptySchedule",
    screen: "ShiftForm",
  },
} as const;

const STEP_NAMES = ["site", "team", "shift"] as const;
// Creating the company is the first step, and is always done.
const TOTAL_STEP_COUNT = STEP_NAMES.length + 1;

/** The dashboard until the first shift exists. The team step can be skipped, since an owner can work shifts too. */
export function SetupGuide({ setup }: { setup: SetupProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sites = useSites("").data?.items ?? [];
  const pendingNames = STEP_NAMES.filter((name) => !setup[STEPS[name].flag]);
  const [currentName = "shift"] = pendingNames;
  const doneCount = TOTAL_STEP_COUNT - pendingNames.length;

  function openStep(name: keyof typeof STEPS): void {
    if (name === "shift" && sites.length === 1) {
      navigation.navigate("ShiftForm", { siteId: sites[0]?.id });
    } else {
      navigation.navigate(STEPS[name].screen);
    }
  }

  return (
    <>
      <ScreenBody isRefreshable contentStyle={styles.body}>
        <PlanBanner />
        <EmptyState
          illustration={STEPS[currentName].illustration}
          title={t(`dashboard.setup.${currentName}.title`)}
          message={t(`dashboard.setup.${currentName}.message`)}
        />
        <View style={styles.importLink}>
          <TextLink
            label={t("settings.import")}
            icon={FileSpreadsheetIcon}
            onPress={() => navigation.navigate("Import")}
          />
        </View>
        <SectionHeader
          title={t("dashboard.setup.title")}
          detail={`${doneCount} ${t("dashboard.ofTotal", { total: TOTAL_STEP_COUNT })}`}
        >
          <ProgressBar fraction={doneCount / TOTAL_STEP_COUNT} width={64} />
        </SectionHeader>
        <ListGroup inset="badge">
          <DoneStepRow label={t("company.createTitle")} />
          {STEP_NAMES.map((name, index) =>
            pendingNames.includes(name) ? (
              <PendingStepRow
                key={name}
                label={t(`dashboard.setup.${name}.step`)}
                number={index + 2}
                isCurrent={name === currentName}
                onPress={() => openStep(name)}
              />
            ) : (
              <DoneStepRow
                key={name}
                label={t(`dashboard.setup.${name}.step`)}
              />
            ),
          )}
        </ListGroup>
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t(`dashboard.setup.${currentName}.action`)}
          icon={PlusIcon}
          onPress={() => openStep(currentName)}
        />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0, paddingBottom: spacing.xs },
  importLink: { alignItems: "center", marginTop: -spacing.md },
});
