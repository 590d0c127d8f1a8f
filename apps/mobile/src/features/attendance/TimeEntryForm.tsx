import {
  toLocalEntryTimes,
  type LocalEntryTimes,
} from "@tidyshift/domain/rules/local-entry-times";
import { idSchema } from "@tidyshift/domain/schemas/fields";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod";
import { useMembership } from "../../auth/membership-context";
import { FormScreen } from "../../forms/FormScreen";
import { useZodForm } from "../../forms/useZodForm";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { usePorts } from "../../ports/ports";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { useDisclosure } from "../../ui/useDisclosure";
import { MemberPickerSheet } from "../shifts/MemberPickerSheet";
import { EditReasonField } from "./EditReasonField";
import {
  editReasonFieldSchema,
  EMPTY_EDIT_REASON,
  useEntryFormSubmit,
  useEntryTimesSchema,
} from "./entry-form";
import { EntryFormFooter } from "./EntryFormFooter";
import { EntryTimesField } from "./EntryTimesField";
import { ShiftPickerSheet } from "./ShiftPickerSheet";
import { useSaveNewEntry } from "./time-entry-queries";

type EntryMember = Shift["cleaners"][number];

interface TimeEntryFormProps {
  initialShift?: Shift;
  initialMember?: EntryMember;
}

function findSoleCleaner(shift: Shift | undefined): EntryMember | undefined {
  return shift?.cleaners.length === 1 ? shift.cleaners[0] : undefined;
}

function getPlannedTimes(
  { start, end }: Pick<Shift, "start" | "end">,
  timezone: string,
): LocalEntryTimes {
  return toLocalEntryTimes(
    { clockInAt: start, clockOutAt: end, breaks: [] },
    timezone,
  );
}

/** Adds an entry for work that was not clocked. */
export function TimeEntryForm({
  initialShift,
  initialMember,
}: TimeEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock, generateId } = usePorts();
  const { timezone } = useMembership().company;
  const { formatDate, formatTimeRange } = useFormatters();
  const [timeEntryId, setTimeEntryId] = useState(generateId);
  const [openedAt] = useState(() => clock.now().toISOString());
  const [shift, setShift] = useState(initialShift);
  const [member, setMember] = useState(
    initialMember ?? findSoleCleaner(initialShift),
  );
  const [isSaved, setIsSaved] = useState(false);
  const shiftPicker = useDisclosure();
  const memberPicker = useDisclosure();
  const saveEntry = useSaveNewEntry(timeEntryId);
  const form = useZodForm(
    z.object({
      shiftId: idSchema,
      memberId: idSchema,
      times: useEntryTimesSchema(),
      reason: editReasonFieldSchema,
    }),
    {
      shiftId: shift?.id ?? "",
      memberId: member?.id ?? "",
      times: getPlannedTimes(
        initialShift ?? { start: openedAt, end: openedAt },
        timezone,
      ),
      reason: EMPTY_EDIT_REASON,
    },
  );
  const { field: times } = useController({
    control: form.control,
    name: "times",
  });
  const { errors, isDirty } = form.formState;

  const submission = useEntryFormSubmit(form, async (values) => {
    const { clockInAt, clockOutAt } = values.times;
    await saveEntry({
      shiftId: values.shiftId,
      memberId: values.memberId,
      clockInAt,
      clockOutAt: clockOutAt ?? clockInAt,
      editReason: values.reason,
    });
    toast.success(t("attendance.entryAdded"));
    setIsSaved(true);
  });

  // An attempt whose response was lost may have stored the previous id with the previous shift and member.
  function setRecordId(name: "shiftId" | "memberId", id: string): void {
    if (id !== form.getValues(name)) {
      setTimeEntryId(generateId());
      form.setValue(name, id, { shouldDirty: true, shouldValidate: true });
    }
  }

  function selectMember(selectedMember: EntryMember): void {
    setMember(selectedMember);
    setRecordId("memberId", selectedMember.id);
  }

  function selectShift(selectedShift: Shift): void {
    const soleCleaner = findSoleCleaner(selectedShift);
    // The member follows the shift, unless the user chose one.
    if (soleCleaner && member === findSoleCleaner(shift)) {
      selectMember(soleCleaner);
    }
    setShift(selectedShift);
    setRecordId("shiftId", selectedShift.id);
    times.onChange(getPlannedTimes(selectedShift, timezone));
  }

  return (
    <FormScreen
      title={t("attendance.newTitle")}
      isDirty={isDirty}
      isDone={isSaved}
      footer={
        <EntryFormFooter
          label={t("attendance.saveEntry")}
          timesError={errors.times?.message}
          submission={submission}
        />
      }
    >
      <ListGroup>
        <ValueRow
          label={t("attendance.shift")}
          value={
            shift &&
            `${shift.site.name}\n${formatDate(shift.start, "short")}, ${formatTimeRange(shift.start, shift.end)}`
          }
          error={errors.shiftId?.message}
          onPress={shiftPicker.open}
        />
        <ValueRow
          label={t("filters.person")}
          value={member?.name}
          error={errors.memberId?.message}
          onPress={memberPicker.open}
        />
      </ListGroup>
      {shift && (
        <>
          <EntryTimesField
            value={times.value}
            onChange={times.onChange}
            hasError={errors.times !== undefined}
          />
          <TimezoneNote />
        </>
      )}
      <EditReasonField
        form={form}
        name="reason"
        presets={["forgotClockIn", "noPhone"]}
      />
      {shiftPicker.isOpen && (
        <ShiftPickerSheet
          selectedShift={shift}
          initialMemberId={member?.id}
          onSelect={selectShift}
          onClose={shiftPicker.close}
        />
      )}
      {memberPicker.isOpen && (
        <MemberPickerSheet
          title={t("filters.person")}
          selectedId={member?.id}
          onSelect={selectMember}
          onClose={memberPicker.close}
        />
      )}
    </FormScreen>
  );
}
