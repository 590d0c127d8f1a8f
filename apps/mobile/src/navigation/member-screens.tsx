import { AbsenceFormScreen } from "../features/absences/AbsenceFormScreen";
import { TimeEntryDetailScreen } from "../features/attendance/TimeEntryDetailScreen";
import { DeleteAccountScreen } from "../features/deletion/DeleteAccountScreen";
import { ClockInReasonScreen } from "../features/my-shift/ClockInReasonScreen";
import { MyShiftScreen } from "../features/my-shift/MyShiftScreen";
import { ShiftFinishedScreen } from "../features/my-shift/ShiftFinishedScreen";
import { ReportDamageScreen } from "../features/report-damage/ReportDamageScreen";
import { ProfileFormScreen } from "../features/settings/ProfileFormScreen";
import { OutboxScreen } from "../features/sync/OutboxScreen";
import { FORM_SCREEN_OPTIONS, Stack } from "./StackNavigator";

/** The screens of anyone who works shifts, which owners and managers may do too. */
export const memberScreens = (
  <Stack.Group>
    <Stack.Screen name="MyShift" component={MyShiftScreen} />
    <Stack.Screen
      name="ClockInReason"
      component={ClockInReasonScreen}
      options={{ animation: "fade_from_bottom" }}
    />
    <Stack.Screen
      name="ShiftFinished"
      component={ShiftFinishedScreen}
      options={{ animation: "fade" }}
    />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="TimeEntryDetail" component={TimeEntryDetailScreen} />
    <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
      <Stack.Screen name="ReportDamage" component={ReportDamageScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="AbsenceForm" component={AbsenceFormScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  </Stack.Group>
);
