import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod";
import { FormSheet } from "../../forms/FormSheet";
import { useZodForm } from "../../forms/useZodForm";
import { Text } from "../../ui/Text";
import { EditReasonField } from "./EditReasonField";
import {
  editReasonFieldSchema,
  EMPTY_EDIT_REASON,
  useEntryFormSubmit,
} from "./entry-form";
import { EntryFormFooter } from "./EntryFormFooter";
import { useCorrectTimeEntry } from "./time-entry-queries";
import { TimeEntryHeader } from "./TimeEntryHeader";

const formSchema = z.object({ reason: editReasonFieldSchema });

const REASON_PRESETS = {
  accepted: ["workConfirmed", "noSignal"],
  voided: ["duplicate", "notWorked"],
} as const;

interface EntryStatusSheetProps {
  entry: AttendanceEntry;
  /** The status to give the entry. */
  status: "accepted" | "voided";
  onClose: () => void;
}

/** Approves or voids an entry, with a reason. */
export function EntryStatusSheet({
  entry,
  status,
  onClose,
}: EntryStatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const correctEntry = useCorrectTimeEntry(entry.id);
  const form = useZodForm(formSchema, { reason: EMPTY_EDIT_REASON });
  const { isDirty } = form.formState;

  const submission = useEntryFormSubmit(form, async (values) => {
    await correctEntry.mutateAsync({ status, editReason: values.reason });
    onClose();
    toast.success(t(`attendance.setStatus.${status}.saved`));
  });

  return (
    <FormSheet
      title={t(`attendance.setStatus.${status}.title`)}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <EntryFormFooter
          label={t(`attendance.setStatus.${status}.confirm`)}
          isDestructive={status === "voided"}
          submission={submission}
        />
      }
    >
      <TimeEntryHeader entry={entry} />
      <Text color="textSecondary">
        {t(`attendance.setStatus.${status}.message`)}
      </Text>
      <EditReasonField
        form={form}
        name="reason"
        presets={REASON_PRESETS[status]}
      />
    </FormSheet>
  );
}
