import {
  IMPORT_KINDS,
  type ImportKind,
  type ImportStatus,
} from "@tidyshift/domain/schemas/imports";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import CheckIcon from "lucide-react-native/icons/check";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { NavBar } from "../../ui/NavBar";
import { PageIntro } from "../../ui/PageIntro";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonList } from "../../ui/Skeleton";
import { StepNumber } from "../../ui/StepNumber";
import { StickyFooter } from "../../ui/StickyFooter";
import { useImportStatus } from "./import-requests";
import { RemainingTasks } from "./RemainingTasks";

const RECORD_COUNT_KEYS = {
  sites: "clients.siteCount",
  members: "team.count",
  shifts: "import.seriesCount",
} as const;

/** The company's founder does not count as an imported team. */
function getRecordCounts({
  siteCount,
  memberCount,
  seriesCount,
}: ImportStatus): Record<ImportKind, number> {
  return {
    sites: siteCount,
    members: memberCount > 1 ? memberCount : 0,
    shifts: seriesCount,
  };
}

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
  const statusQuery = useImportStatus();
  return (
    <Screen>
      <NavBar isModal onBack={() => navigation.goBack()} />
      <QueryView
        query={statusQuery}
        skeleton={<SkeletonList rowCount={IMPORT_KINDS.length} />}
      >
        {(status) => <ImportSteps status={status} />}
      </QueryView>
    </Screen>
  );
}

function ImportSteps({ status }: { status: ImportStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const recordCounts = getRecordCounts(status);
  const nextKind = IMPORT_KINDS.find((kind) => recordCounts[kind] === 0);

  return (
    <>
      <ScreenBody isRefreshable>
        <PageIntro title={t("import.title")}>{t("import.intro")}</PageIntro>
        <ListGroup inset="badge">
          {IMPORT_KINDS.map((kind, index) => {
            const count = recordCounts[kind];
            return (
              <ListRow
                key={kind}
                leading={
                  count > 0 ? (
                    <IconTile icon={CheckIcon} size={28} />
                  ) : (
                    <StepNumber
                      number={index + 1}
                      isCurrent={kind === nextKind}
                    />
                  )
                }
                title={t(`import.kinds.${kind}.title`)}
                subtitle={
                  count > 0
                    ? t(RECORD_COUNT_KEYS[kind], { count })
                    : t(`import.kinds.${kind}.summary`)
                }
                onPress={() => navigation.navigate("ImportFile", { kind })}
              />
            );
          })}
        </ListGroup>
        <RemainingTasks status={status} />
        <Banner
          tone="success"
          icon={ShieldCheckIcon}
          title={t("import.previewFirstTitle")}
          message={t("import.previewFirstMessage")}
        />
      </ScreenBody>
      <StickyFooter variant="plain">
        {nextKind ? (
          <Button
            label={t("common.continue")}
            onPress={() =>
              navigation.navigate("ImportFile", { kind: nextKind })
            }
          />
        ) : (
          <Button
            label={t("import.openSchedule")}
            icon={CalendarDaysIcon}
            onPress={() => navigation.popTo("Tabs", { screen: "ScheduleTab" })}
          />
        )}
      </StickyFooter>
    </>
  );
}
