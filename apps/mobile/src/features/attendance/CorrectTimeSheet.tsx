import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { findEntryTimesIssue } from "@tidyshift/domain/rules/entry-times";
import {
  toEntryTimestamps,
  toLocalEntryTimes,
  type EntryTimestamps,
  type LocalEntryTimes,
} from "@tidyshift/domain/rules/local-entry-times";
import type {
  AttendanceEntry,
  CorrectTimeEntryInput,
} from "@tidyshift/domain/schemas/attendance";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod";
import { useMembership } from "../../auth/membership-context";
import { FormSheet } from "../../forms/FormSheet";
import { useZodForm } from "../../forms/useZodForm";
import { usePorts } from "../../ports/ports";
import { Banner } from "../../ui/Banner";
import { BreakFields } from "./BreakFields";
import { EditReasonField } from "./EditReasonField";
import {
  editReasonFieldSchema,
  EMPTY_EDIT_REASON,
  useEntryFormSubmit,
  useEntryTimesSchema,
} from "./entry-form";
import { EntryChangeList } from "./EntryChangeList";
import { EntryFormFooter } from "./EntryFormFooter";
import { EntryTimesField } from "./EntryTimesField";
import { useCorrectTimeEntry } from "./time-entry-queries";
import { TimeEntryHeader } from "./TimeEntryHeader";

/** Omits what is unchanged, so that a correction does not overwrite an event that arrived in the meantime. */
function pickChangedTimes(
  stored: EntryTimestamps,
  { clockInAt, clockOutAt, breaks }: EntryTimestamps,
): Omit<CorrectTimeEntryInput, "editReason"> {
  return {
    ...(clockInAt !== stored.clockInAt && { clockInAt }),
    ...(clockOutAt !== null &&
      clockOutAt !== stored.clockOutAt && { clockOutAt }),
    ...(JSON.stringify(breaks) !== JSON.stringify(stored.breaks) && { breaks }),
  };
}

/** The date of a phone whose clock was reset can be decades away from the shift in the date picker. */
function moveToShiftDate(
  entry: AttendanceEntry,
  timezone: string,
): LocalEntryTimes {
  return {
    ...toLocalEntryTimes(entry, timezone),
    clockInDate: toLocalDate(entry.shiftStart, timezone),
    clockOutDate: null,
  };
}

/** Saving also approves an entry that does not count yet. */
export function CorrectTimeSheet({
  entry: latestEntry,
  onClose,
}: {
  entry: AttendanceEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const { timezone } = useMembership().company;
  // The edits are relative to the entry as it was when the sheet opened.
  const [entry] = useState(latestEntry);
  const isApproval = entry.status !== "accepted";
  const issue = isApproval ? findEntryTimesIssue(entry, clock.now()) : null;
  const correctEntry = useCorrectTimeEntry(entry.id);
  const form = useZodForm(
    z.object({
      times: useEntryTimesSchema(entry),
      reason: editReasonFieldSchema,
    }),
    {
      times:
        issue?.field === "clockInAt"
          ? moveToShiftDate(entry, timezone)
          : toLocalEntryTimes(entry, timezone),
      reason: EMPTY_EDIT_REASON,
    },
  );
  const { field: times } = useController({
    control: form.control,
    name: "times",
  });
  const { errors, isDirty } = form.formState;

  const submission = useEntryFormSubmit(form, async (values) => {
    await correctEntry.mutateAsync({
      ...pickChangedTimes(entry, values.times),
      status: isApproval ? "accepted" : undefined,
      editReason: values.reason,
    });
    onClose();
    toast.success(t("attendance.correctionSaved"));
  });

  return (
    <FormSheet
      title={t("attendance.correct")}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <EntryFormFooter
          label={t(
            isApproval
              ? "attendance.saveAndApprove"
              : "attendance.saveCorrection",
          )}
          timesError={errors.times?.message}
          submission={submission}
        />
      }
    >
      <TimeEntryHeader entry={entry} />
      {issue && (
        <Banner
          tone="warning"
          icon={CalendarClockIcon}
          title={t("attendance.correctBeforeApproval")}
        />
      )}
      <EntryTimesField
        value={times.value}
        onChange={times.onChange}
        hasError={errors.times !== undefined}
        isOutlined
      />
      <BreakFields value={times.value} onChange={times.onChange} />
      <EntryChangeList
        before={entry}
        after={{
          ...toEntryTimestamps(times.value, timezone, entry),
          status: entry.status,
        }}
      />
      <EditReasonField
        form={form}
        name="reason"
        presets={["forgotClockOut", "noPhone"]}
      />
    </FormSheet>
  );
}
