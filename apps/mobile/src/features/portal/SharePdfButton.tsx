import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useShareDocument } from "../../api/useShareDocument";
import { useLanguage } from "../../i18n/language";
import { IconButton } from "../../ui/IconButton";
import { useColors } from "../../ui/theme";
import { MIN_TOUCH_SIZE } from "../../ui/tokens";

interface SharePdfButtonProps {
  collection: "visits" | "damage-reports";
  id: string;
}

/** A NavBar action that downloads the record's PDF in the app's language and opens the share sheet. */
export function SharePdfButton({
  collection,
  id,
}: SharePdfButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { language } = useLanguage();
  const { share, isPending } = useShareDocument(({ api, companyId }) =>
    api.GET(`/v1/companies/{companyId}/portal/${collection}/{id}/pdf`, {
      params: { path: { companyId, id }, query: { language } },
      parseAs: "arrayBuffer",
    }),
  );

  return isPending ? (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon={ShareIcon} label={t("damage.sharePdf")} onPress={share} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
