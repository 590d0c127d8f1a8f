import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import type { Member } from "@tidyshift/domain/schemas/members";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { FormTextRow, getNextFieldProps } from "../../forms/FormFields";
import { LanguageRow } from "../../forms/LanguageRow";
import { IconText } from "../../ui/IconText";
import { inputKinds } from "../../ui/Input";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { RateRow } from "../rates/RateRow";
import type { MemberForm } from "./member-form-schema";
import { RoleFields } from "./RoleFields";

export function MemberFields({
  form,
  member,
}: {
  form: MemberForm;
  member: Member | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { role, financeAccess } = useMembership();
  const { control } = form;
  const name = useWatch({ control, name: "name" });
  const { dirtyFields } = useFormState({ control });
  const { field: language } = useController({ control, name: "language" });
  const { field: costChange } = useController({ control, name: "costChange" });

  return (
    <>
      <ListGroup>
        <FormTextRow
          control={control}
          name="name"
          label={t("common.name")}
          placeholder={t("team.namePlaceholder")}
          {...inputKinds.name}
          {...getNextFieldProps(form, "email")}
        />
        <FormTextRow
          control={control}
          name="email"
          label={t("common.email")}
          placeholder={t("team.emailPlaceholder")}
          isWrapping
          {...inputKinds.email}
          {...getNextFieldProps(form, "phone")}
        />
        <FormTextRow
          control={control}
          name="phone"
          label={t("common.phone")}
          placeholder={t("common.optional")}
          {...inputKinds.phone}
        />
        {financeAccess && (
          <RateRow
            label={t("team.hourlyCost")}
            savedAmount={member?.hourlyCost ?? null}
            history={member?.costHistory ?? []}
            change={costChange.value}
            onChange={costChange.onChange}
          />
        )}
      </ListGroup>
      {member?.active && dirtyFields.email && (
        <IconText icon={InfoIcon} color="warning">
          {t("team.emailChangeHint")}
        </IconText>
      )}
      {role === "owner" && <RoleFields form={form} />}
      <SectionHeader variant="label" title={t("team.details")} />
      <ListGroup>
        <FormTextRow
          control={control}
          name="firstName"
          label={t("team.firstName")}
          placeholder={
            getDefaultFirstName(name) || t("team.firstNamePlaceholder")
          }
          {...inputKinds.name}
          {...getNextFieldProps(form, "weeklyLimitHours")}
        />
        <LanguageRow value={language.value} onChange={language.onChange} />
        <FormTextRow
          control={control}
          name="weeklyLimitHours"
          label={t("team.weeklyLimit")}
          placeholder={t("team.noLimit")}
          {...inputKinds.amount}
        />
      </ListGroup>
    </>
  );
}
