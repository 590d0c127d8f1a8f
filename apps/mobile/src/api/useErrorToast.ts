import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { toast } from "sonner-native";
import { useAuth } from "../auth/auth-context";
import { usePorts } from "../ports/ports";
import { describeError, isPermanentRejection, NetworkError } from "./api-error";

const RETRY_TOAST_MILLISECONDS = 8000;

/** Returns a function that shows `error` in a toast. It offers `retry` unless the server refused for good. */
export function useErrorToast(): (error: unknown, retry?: () => void) => void {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const { session } = useAuth();

  return (error, retry) => {
    haptics.play("error");
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const message =
      session === null && error instanceof NetworkError
        ? t("auth.unreachable")
        : describeError(t, error);
    if (retry === undefined || isPermanentRejection(error)) {
      toast.error(message);
      return;
    }
    const toastId = toast.error(message, {
      duration: RETRY_TOAST_MILLISECONDS,
      action: {
        label: t("common.retry"),
        onClick() {
          toast.dismiss(toastId);
          retry();
        },
      },
    });
  };
}
