export function CodeEntryScreen({ navigation, route }: ScreenProps<"CodeEntry">): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signInWithCode } = useSignInRequests();
  const form = useZodForm(createSessionSchema, { email, code: "" });
  const submitForm = useFormSubmit(form, signInWithCode, { invalid_code: "code", code_expired: "code", too_many_attempts: "code" });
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
        <PageIntro title={t("auth.codeTitle")}>{t("auth.codeHint")}{"\n"}<Strong>{email}</Strong></PageIntro>
        <CodeInput value={code} onChange={changeCode} hasError={errors.code !== undefined} />
        <FieldError message={errors.code?.message} />
        <View style={styles.links}>
          <ResendCodeLink email={email} onResent={() => form.reset()} />
          <TextLink label={t("auth.changeEmail")} onPress={() => navigation.goBack()} />
        </View>
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button label={t("common.continue")} isDisabled={code.length < SIGN_IN_CODE_LENGTH} isLoading={isSubmitting} onPress={submitForm} />
      </StickyFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: spacing.xxl, marginTop: spacing.md },
});
