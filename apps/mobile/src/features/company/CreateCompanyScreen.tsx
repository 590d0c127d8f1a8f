import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAuth } from "../../auth/auth-context";
import { DiscardSheet } from "../../forms/DiscardSheet";
import { Button } from "../../ui/Button";
import { Logo } from "../../ui/Logo";
import { NavBar } from "../../ui/NavBar";
import { PageIntro } from "../../ui/PageIntro";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useHideSplashScreen } from "../../ui/useHideSplashScreen";
import { DeleteAccountButton } from "../deletion/DeleteAccountButton";
import { CreateCompanyFields } from "./CreateCompanyFields";
import { useCreateCompanyForm } from "./useCreateCompanyForm";

export function CreateCompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { signOut, setInviteCode } = useAuth();
  const { form, submitForm } = useCreateCompanyForm();
  const { isDirty, isSubmitting } = form.formState;
  const discardSheet = useDisclosure();
  useHideSplashScreen();

  return (
    <Screen>
      <NavBar onBack={isDirty ? discardSheet.open : signOut} />
      <ScreenBody contentStyle={styles.body}>
        <PageIntro title={t("company.createTitle")}>
          {t("company.createHint")}
        </PageIntro>
        <CreateCompanyFields form={form} />
        <View style={styles.plan}>
          <Logo />
          <View style={styles.planText}>
            <Text variant="label">{t("company.planTitle")}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t("company.planHint")}
            </Text>
          </View>
        </View>
        <Button
          label={t("auth.haveInviteCode")}
          variant="text"
          size="small"
          onPress={() => setInviteCode("")}
        />
        <DeleteAccountButton />
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t("company.create")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </StickyFooter>
      {discardSheet.isOpen && (
        <DiscardSheet onDiscard={signOut} onClose={discardSheet.close} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { paddingTop: 0, paddingBottom: 0 },
  plan: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: "auto",
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primarySubtle,
  },
  planText: { flex: 1 },
}));
