import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useCompanyQuery } from "../../api/company-queries";
import { useStackNavigation } from "../../navigation/routes";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import type { OwnSchedule } from "../my-schedule/own-schedule";
import { useOwnSchedule } from "../my-schedule/useOwnSchedule";

interface OwnShiftLoaderProps {
  shiftId: string;
  children: (shift: Shift, schedule: OwnSchedule) => ReactNode;
}

/** Finds the shift in the saved schedule, so that it opens without a connection. */
export function OwnShiftLoader({
  shiftId,
  children,
}: OwnShiftLoaderProps): ReactNode {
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
      <QueryView<unknown> query={schedule ? shiftQuery : scheduleQuery}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
