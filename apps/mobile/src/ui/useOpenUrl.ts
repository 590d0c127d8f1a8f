import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { usePorts } from "../ports/ports";

/** Returns a function that opens a `tel:`, maps or web URL in another app, and says so if there is none. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = usePorts();
  return (url) => {
    links.openUrl(url).catch(() => toast.error(t("common.noAppForLink")));
  };
}
