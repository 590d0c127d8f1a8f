import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import TimerIcon from "lucide-react-native/icons/timer";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useErrorToast } from "../../api/useErrorToast";
import { usePorts } from "../../ports/ports";
import { IconText } from "../../ui/IconText";
import { Strong } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { useNow } from "../../ui/useNow";
import { useSignInRequests } from "./sign-in-requests";

const RESEND_DELAY_SECONDS = 45;

/** Counts down from the last code, then offers to send a new one. */
export function ResendCodeLink({
  email,
  onResent,
}: {
  email: string;
  onResent: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const { requestCode } = useSignInRequests();
  const showErrorToast = useErrorToast();
  const [sentAt, setSentAt] = useState(clock.now);
  const elapsedSeconds = Math.max(
    0,
    Math.floor(getSecondsBetween(sentAt, useNow(1))),
  );
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  async function resendCode(): Promise<void> {
    setSentAt(clock.now());
    try {
      await requestCode(email);
      onResent();
      toast.success(t("auth.codeResent"));
    } catch (error) {
      setSentAt(sentAt);
      showErrorToast(error);
    }
  }

  if (remainingSeconds <= 0) {
    return (
      <TextLink
        label={t("auth.resendCode")}
        onPress={() => void resendCode()}
      />
    );
  }
  return (
    <IconText icon={TimerIcon}>
      {t("auth.resendCodeIn")}{" "}
      <Strong>0:{String(remainingSeconds).padStart(2, "0")}</Strong>
    </IconText>
  );
}
