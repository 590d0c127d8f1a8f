import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AttentionKind } from "@tidyshift/domain/schemas/dashboard";
import type { Position } from "@tidyshift/domain/schemas/fields";
import type { ImportKind } from "@tidyshift/domain/schemas/imports";

// React Navigation requires types with an implicit index signature, which an interface lacks.
type Routes<Params> = { [Name in keyof Params]: Params[Name] };

export type TabRoutes = Routes<{
  TodayTab: undefined;
  ScheduleTab: { date?: string } | undefined;
  SitesTab: undefined;
  TeamTab: undefined;
  MoreTab: undefined;
  MyScheduleTab: undefined;
  HoursTab: undefined;
  VisitsTab: { site?: { id: string; name: string } } | undefined;
  PortalDamageTab: undefined;
  PortalSitesTab: undefined;
  SettingsTab: undefined;
}>;

/** Every screen and its parameters. Each role's navigator registers the screens that the role may open. */
export type StackRoutes = Routes<{
  SignIn: undefined;
  CodeEntry: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Settings: undefined;
  ProfileForm: undefined;
  CompanyForm: undefined;
  ActivityLog: undefined;
  Import: undefined;
  ImportFile: { kind: ImportKind };
  SitesWithoutPin: undefined;
  Plan: undefined;
  DeleteCompany: undefined;
  DeleteAccount: undefined;

  ClientForm: { clientId?: string } | undefined;
  SiteForm: { siteId?: string; clientId?: string } | undefined;
  MemberForm: { memberId?: string } | undefined;

  TodayShifts: undefined;
  Attention: { kind: AttentionKind };
  ShiftOverview: { shiftId: string };
  ShiftForm:
    | {
        shiftId?: string;
        date?: string;
        startTime?: string;
        siteId?: string;
        cleanerId?: string;
      }
    | undefined;

  AbsenceForm:
    { absenceId?: string; memberId?: string; date?: string } | undefined;
  FindCover:
    | { absenceId: string }
    | { shiftId: string; memberId?: string }
    | { leavingMemberId: string };
  ClosureForm: { date: string } | undefined;

  Attendance: { needsReview?: boolean; memberId?: string } | undefined;
  TimeEntryDetail: { timeEntryId: string };
  TimeEntryForm: { shiftId?: string; memberId?: string } | undefined;
  DamageReports: undefined;
  DamageReportDetail: { damageReportId: string };

  Analytics: undefined;
  Timesheets: undefined;
  Timesheet: { memberId: string; date?: string };
  Statement: { clientId?: string } | undefined;

  MySchedule: undefined;
  MyShift: { shiftId: string };
  ClockInReason: {
    shiftId: string;
    position: Position | null;
    rejectedEventId?: string;
  };
  ShiftFinished: { shiftId: string };
  ReportDamage: { shiftId: string };
  Outbox: undefined;

  PortalVisit: { shiftId: string };
  PortalDamageReport: { damageReportId: string };
}>;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/** The role's stack, also from a screen inside its tabs. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
