import { formatPhone } from "@tidyshift/domain/rules/phone";
import {
  updateProfileSchema,
  type Profile,
} from "@tidyshift/domain/schemas/members";
import EyeIcon from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { pickChangedValues } from "../../forms/changed-values";
import { FormTextRow, getNextFieldProps } from "../../forms/FormFields";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { inputKinds } from "../../ui/Input";
import { ListGroup } from "../../ui/ListGroup";
import { ProfileRow } from "./ProfileRow";
import { useProfile, useUpdateProfile } from "./settings-queries";

export function ProfileFormScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader title={t("settings.profile")} query={useProfile()}>
      {(profile) => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useZodForm(updateProfileSchema, {
    name: profile.name,
    firstName: profile.firstName,
    phone: formatPhone(profile.phone ?? ""),
  });
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const submitForm = useFormSubmit(form, async (values) => {
    await updateProfile.mutateAsync(pickChangedValues(values, dirtyFields));
    toast.success(t("common.changesSaved"));
  });

  return (
    <FormScreen
      title={t("settings.profile")}
      isDirty={isDirty}
      isDone={updateProfile.isSuccess}
      footer={
        <Button
          label={t("common.saveChanges")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ListGroup>
        <ProfileRow />
      </ListGroup>
      <ListGroup>
        <FormTextRow
          control={form.control}
          name="name"
          label={t("settings.fullName")}
          {...inputKinds.name}
          autoComplete="name"
          {...getNextFieldProps(form, "firstName")}
        />
        <FormTextRow
          control={form.control}
          name="firstName"
          label={t("settings.firstName")}
          {...inputKinds.name}
          autoComplete="given-name"
          {...getNextFieldProps(form, "phone")}
        />
        <FormTextRow
          control={form.control}
          name="phone"
          label={t("common.phone")}
          placeholder={t("common.optional")}
          {...inputKinds.phone}
          autoComplete="tel"
        />
      </ListGroup>
      <IconText icon={EyeIcon}>{t("settings.firstNameHint")}</IconText>
    </FormScreen>
  );
}
