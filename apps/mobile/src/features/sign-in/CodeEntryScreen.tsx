import { SIGN_IN_CODE_LENGTH } from "@tidyshift/domain/limits";
import { createSessionSchema } from "@tidyshift/domain/schemas/auth";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { FieldError } from "../../ui/FieldError";
import { NavBar } from "../../ui/NavBar";
import { PageIntro } from "../../ui/PageIntro";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { Strong } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { spacing } from "../../ui/tokens";
import { CodeInput } from "./CodeInput";
import { ResendCodeLink } from "./ResendCodeLink";
import { useSignInRequests } from "./sign-in-requests";

export function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<"CodeEntry">): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signInWithCode } = useSignInRequests();
  const form = useZodForm(createSessionSchema, { email, code: "" });
  const submitForm = useFormSubmit(form, signInWithCode, {
    invalid_code: "code",
    code_expired: "code",
    too_many_attempts: "code",
  });
  const code = useWatch({ control: form.control, name: "code" });
  const { errors, isSubmitting } = form.formState;

  function changeCode(newCode: string): void {
    if (newCode === code) {
      return;
    }
    form.setValue("code", newCode);
    form.clearErrors();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitForm();
    }
  }

  return (
    <Screen>
      <NavBar onBack={() => navigation.goBack()} />
      <ScreenBody>
        <PageIntro title={t("auth.codeTitle")}>
          {t("auth.codeHint")}
          {"\n"}
          <Strong>{email}</Strong>
        </PageIntro>
        <CodeInput
          value={code}
          onChange={changeCode}
          hasError={errors.code !== undefined}
        />
        <FieldError message={errors.code?.message} />
        <View style={styles.links}>
          <ResendCodeLink email={email} onResent={() => form.reset()} />
          <TextLink
            label={t("auth.changeEmail")}
            onPress={() => navigation.goBack()}
          />
        </View>
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t("common.continue")}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </StickyFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.xxl,
    marginTop: spacing.md,
  },
});
