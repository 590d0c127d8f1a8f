import { formatInviteCode } from "@tidyshift/domain/rules/invite-code";
import { acceptInviteSchema } from "@tidyshift/domain/schemas/auth";
import { StatusBar } from "expo-status-bar";
import InfoIcon from "lucide-react-native/icons/info";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAuth } from "../../auth/auth-context";
import { FormTextField } from "../../forms/FormFields";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { Illustration } from "../../ui/Illustration";
import { NavBar } from "../../ui/NavBar";
import { PageIntro } from "../../ui/PageIntro";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { useSignInRequests } from "./sign-in-requests";

interface AcceptInviteScreenProps {
  /** The code of the link that opened the app, or "" if the user is going to type one. */
  linkedCode: string;
  onClose: () => void;
}

/** A link only fills the field: accepting replaces the current sign-in, so it takes a tap. */
export function AcceptInviteScreen({
  linkedCode,
  onClose,
}: AcceptInviteScreenProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useAuth();
  const { signInWithInvite } = useSignInRequests();
  const form = useZodForm(acceptInviteSchema, {
    inviteCode: formatInviteCode(linkedCode),
  });
  const submitForm = useFormSubmit(form, signInWithInvite, {
    invalid_invite: "inviteCode",
  });
  const isFromLink = linkedCode !== "";

  return (
    <Screen>
      <StatusBar style="auto" />
      <NavBar isModal onBack={onClose} />
      <ScreenBody>
        {isFromLink && <Illustration name="emptyTeam" />}
        <PageIntro title={t("auth.inviteTitle")}>
          {t(isFromLink ? "auth.inviteLinkHint" : "auth.inviteHint")}
        </PageIntro>
        <FormTextField
          control={form.control}
          name="inviteCode"
          label={t("auth.inviteCodeLabel")}
          icon={TicketIcon}
          placeholder="XXXX-XXXX-XXXX-XXXX"
          autoFocus={!isFromLink}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <IconText icon={InfoIcon}>
          {t(session ? "auth.inviteReplacesSignIn" : "auth.inviteAlternative")}
        </IconText>
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t("auth.acceptInvite")}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </StickyFooter>
    </Screen>
  );
}
