import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isAccessError } from "../../api/api-error";
import { useCompanyQuery } from "../../api/company-queries";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonBlock } from "../../ui/Skeleton";
import { radii } from "../../ui/tokens";
import type { OwnSchedule } from "../my-schedule/own-schedule";
import { useOwnSchedule } from "../my-schedule/useOwnSchedule";

interface OwnShiftLoaderProps {
  shiftId: string;
  children: (shift: Shift, schedule: OwnSchedule) => ReactNode;
}

function ShiftSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={180} radius={radii.xxl} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock width="55%" height={14} />
      <SkeletonBlock height={200} radius={radii.lg} />
    </>
  );
}

/** Finds the shift in the saved schedule, so that it opens without a connection. */
export function OwnShiftLoader({
  shiftId,
  children,
}: OwnShiftLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const scheduleQuery = useOwnSchedule();
  const schedule = scheduleQuery.data;
  const savedShift = schedule?.shifts.find(({ id }) => id === shiftId);
  // A notification can lead to a shift that is new, or beyond the saved days.
  const shiftQuery = useCompanyQuery(
    ["ownShift", shiftId],
    ({ api, companyId }) =>
      api.GET("/v1/companies/{companyId}/shifts/{id}", {
        params: { path: { companyId, id: shiftId } },
      }),
    {
      enabled: schedule !== undefined && savedShift === undefined,
      persistence: "never",
    },
  );
  const shift =
    savedShift ?? (shiftQuery.isError ? undefined : shiftQuery.data);

  if (schedule && shift) {
    return children(shift, schedule);
  }
  return (
    <Screen>
      <NavBar onBack={() => navigation.goBack()} />
      {isAccessError(shiftQuery.error) ? (
        <ScreenBody>
          <EmptyState
            illustration="emptySchedule"
            title={t("myShift.removedTitle")}
            message={t("myShift.removedMessage")}
            action={{
              label: t("shiftFinished.backToSchedule"),
              onPress: () => navigation.popToTop(),
            }}
          />
        </ScreenBody>
      ) : (
        <QueryView<unknown>
          query={schedule ? shiftQuery : scheduleQuery}
          errorTitle={t("shifts.loadError")}
          skeleton={<ShiftSkeleton />}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
