import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import { formatPhone } from "@tidyshift/domain/rules/phone";
import type {
  CreateMemberInput,
  Member,
} from "@tidyshift/domain/schemas/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useMembership } from "../../auth/membership-context";
import { pickChangedValues } from "../../forms/changed-values";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useSaveRecord } from "../../forms/useSaveRecord";
import { useZodForm } from "../../forms/useZodForm";
import { useFormatters } from "../../i18n/FormattersProvider";
import { usePorts } from "../../ports/ports";
import {
  memberFormSchema,
  type MemberForm,
  type MemberFormOutput,
} from "./member-form-schema";
import { useCreateMember, useUpdateMember } from "./member-queries";

function toMemberInput(
  { weeklyLimitHours, costChange, ...fields }: MemberFormOutput,
  hasFinanceAccess: boolean,
): Omit<CreateMemberInput, "id"> {
  return {
    ...fields,
    firstName: fields.firstName || getDefaultFirstName(fields.name),
    weeklyLimitSeconds:
      weeklyLimitHours === null
        ? null
        : Math.round(weeklyLimitHours * HOUR_SECONDS),
    ...(hasFinanceAccess &&
      costChange && {
        hourlyCost: costChange.amount,
        costEffectiveFrom: costChange.effectiveFrom,
      }),
  };
}

/** Edits `member`, or creates and invites one if it is undefined. */
export function useMemberForm(
  member: Member | undefined,
  onSaved: () => void,
): { memberId: string; form: MemberForm; submitForm: () => void } {
  const { t } = useTranslation();
  const { generateId } = usePorts();
  const { locale } = useFormatters();
  const { company, role, financeAccess } = useMembership();
  const [memberId] = useState(member?.id ?? generateId);
  const createMember = useCreateMember();
  const updateMember = useUpdateMember(memberId);
  const saveMember = useSaveRecord({
    isNew: member === undefined,
    create: (values: Omit<CreateMemberInput, "id">) =>
      createMember.mutateAsync({ id: memberId, ...values }),
    update: updateMember.mutateAsync,
  });

  const form = useZodForm(memberFormSchema, {
    name: member?.name ?? "",
    firstName:
      member && member.firstName !== getDefaultFirstName(member.name)
        ? member.firstName
        : "",
    email: member?.email ?? "",
    phone: formatPhone(member?.phone ?? ""),
    language: member?.language ?? company.defaultLanguage,
    role: member?.role ?? "cleaner",
    // Only an owner sends this key. It starts off for a demoted owner, whose access came with the role.
    financeAccess:
      role === "owner"
        ? member?.role === "manager" && member.financeAccess
        : undefined,
    weeklyLimitHours: member?.weeklyLimitSeconds
      ? (member.weeklyLimitSeconds / HOUR_SECONDS).toLocaleString(locale, {
          maximumFractionDigits: 2,
        })
      : "",
    costChange: null,
  });
  const { dirtyFields } = form.formState;

  const submitForm = useFormSubmit(
    form,
    async (values) => {
      const input = toMemberInput(values, financeAccess);
      const savedMember = await saveMember(
        input,
        pickChangedValues(input, {
          ...dirtyFields,
          weeklyLimitSeconds: dirtyFields.weeklyLimitHours,
          hourlyCost: values.costChange,
          costEffectiveFrom: values.costChange,
        }),
      );
      const isNewlyInvited =
        savedMember.invitedAt !== null && savedMember.email !== member?.email;
      toast.success(
        isNewlyInvited
          ? t("invites.sent", { email: savedMember.email })
          : t("common.changesSaved"),
      );
      onSaved();
    },
    { email_in_use: "email", last_owner: dirtyFields.role ? "role" : "email" },
  );
  return { memberId, form, submitForm };
}
