import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { IconButton } from "../../ui/IconButton";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { radii } from "../../ui/tokens";
import { CoverBanners } from "./overview/CoverBanners";
import {
  OVERVIEW_REFETCH_MILLISECONDS,
  useShiftDamageReports,
  useShiftTimeEntries,
} from "./overview/overview-queries";
import { OwnShiftLink } from "./overview/OwnShiftLink";
import { ShiftActions } from "./overview/ShiftActions";
import { ShiftCleaners } from "./overview/ShiftCleaners";
import { ShiftRatingCard } from "./overview/ShiftRatingCard";
import { ShiftReport } from "./overview/ShiftReport";
import { ShiftSummary } from "./overview/ShiftSummary";
import { useShift } from "./shift-queries";

export function ShiftOverviewScreen({
  route,
  navigation,
}: ScreenProps<"ShiftOverview">): ReactNode {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const shiftQuery = useShift(shiftId, OVERVIEW_REFETCH_MILLISECONDS);
  const entriesQuery = useShiftTimeEntries(shiftId);
  const damageQuery = useShiftDamageReports(shiftId);
  const isEditable =
    shiftQuery.data !== undefined && shiftQuery.data.status !== "canceled";

  return (
    <Screen>
      <NavBar
        title={t("shifts.overviewTitle")}
        onBack={() => navigation.goBack()}
        action={
          isEditable && (
            <IconButton
              icon={PencilIcon}
              label={t("shifts.editTitle")}
              onPress={() => navigation.navigate("ShiftForm", { shiftId })}
            />
          )
        }
      />
      <QueryView
        query={shiftQuery}
        errorTitle={t("shifts.loadError")}
        skeleton={<ShiftOverviewSkeleton />}
      >
        {(shift) => (
          <ScreenBody isRefreshable>
            <ConnectionNotice />
            <ShiftSummary shift={shift} />
            <OwnShiftLink shiftId={shift.id} />
            <CoverBanners shift={shift} />
            <ShiftActions
              shift={shift}
              onChanged={({ id }) => navigation.setParams({ shiftId: id })}
            />
            {shift.rating && (
              <ShiftRatingCard shiftId={shift.id} rating={shift.rating} />
            )}
            <ShiftCleaners
              shift={shift}
              entries={entriesQuery.data?.items ?? []}
            />
            {(entriesQuery.isError || damageQuery.isError) && (
              <Banner
                tone="warning"
                icon={CloudOffIcon}
                title={t("shifts.recordsError")}
                action={{
                  label: t("common.retry"),
                  onPress: () =>
                    void Promise.all([
                      entriesQuery.refetch(),
                      damageQuery.refetch(),
                    ]),
                }}
              />
            )}
            <ShiftReport
              shift={shift}
              damageReports={damageQuery.data?.items ?? []}
            />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function ShiftOverviewSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width={160} height={14} />
      <SkeletonBlock width={200} height={32} />
      <SkeletonBlock height={72} radius={radii.lg} />
      <SkeletonBlock height={72} radius={radii.lg} />
      <SkeletonList rowCount={2} />
    </>
  );
}
