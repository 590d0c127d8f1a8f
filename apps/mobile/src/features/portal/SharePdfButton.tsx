import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { IconButton } from "../../ui/IconButton";
import { useColors } from "../../ui/theme";
import { MIN_TOUCH_SIZE } from "../../ui/tokens";
import { useSharePortalPdf, type PdfCollection } from "./portal-queries";

interface SharePdfButtonProps {
  collection: PdfCollection;
  id: string;
}

/** A NavBar action that shares the record's PDF. */
export function SharePdfButton({
  collection,
  id,
}: SharePdfButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { share, isPending } = useSharePortalPdf(collection, id);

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
