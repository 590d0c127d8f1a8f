import { requestCodeSchema } from "@tidyshift/domain/schemas/auth";
import MailIcon from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAuth } from "../../auth/auth-context";
import { FormTextField } from "../../forms/FormFields";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { inputKinds } from "../../ui/Input";
import { LightStatusBar } from "../../ui/LightStatusBar";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { ToastClearance } from "../../ui/ToastClearance";
import { spacing } from "../../ui/tokens";
import { useSignInRequests } from "./sign-in-requests";
import { SignInHero } from "./SignInHero";

// Keeps the field's error and the Send code button above the keyboard.
const KEYBOARD_CLEARANCE = 132;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setInviteCode } = useAuth();
  const { requestCode } = useSignInRequests();
  const form = useZodForm(requestCodeSchema, { email: "" });
  const submitForm = useFormSubmit(
    form,
    async ({ email }) => {
      await requestCode(email);
      navigation.navigate("CodeEntry", { email });
    },
    { too_many_codes: "email" },
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <View
          style={[
            styles.form,
            { paddingBottom: Math.max(insets.bottom, spacing.sm) },
          ]}
        >
          <ToastClearance />
          <View style={styles.titles}>
            <Text role="heading" variant="title2">
              {t("auth.signInTitle")}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t("auth.signInHint")}
            </Text>
          </View>
          <FormTextField
            control={form.control}
            name="email"
            label={t("auth.emailLabel")}
            icon={MailIcon}
            {...inputKinds.email}
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <View style={styles.actions}>
            <Button
              label={t("auth.sendCode")}
              isLoading={form.formState.isSubmitting}
              onPress={submitForm}
            />
            <Button
              label={t("auth.haveInviteCode")}
              variant="text"
              onPress={() => setInviteCode("")}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brandSurface },
  scroll: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  form: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
  },
  titles: { gap: 2, paddingBottom: spacing.xs },
  actions: { gap: spacing.xs },
}));
