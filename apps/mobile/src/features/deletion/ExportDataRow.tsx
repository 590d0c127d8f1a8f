import DownloadIcon from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useCompanyAction } from "../../api/company-queries";
import { ListRow } from "../../ui/ListRow";
import { useColors } from "../../ui/theme";
import { useOpenUrl } from "../../ui/useOpenUrl";

/** The browser downloads the archive, because it can be larger than the app's memory. */
export function ExportDataRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const openUrl = useOpenUrl();
  const exportData = useCompanyAction(
    ({ api, companyId }) =>
      api.POST("/v1/companies/{companyId}/data-export-link", {
        params: { path: { companyId } },
      }),
    ({ url }) => openUrl(url),
  );

  return (
    <ListRow
      icon={DownloadIcon}
      title={t("deletion.export")}
      variant="action"
      value="ZIP"
      trailing={
        exportData.isPending && <ActivityIndicator color={colors.primary} />
      }
      onPress={exportData.isPending ? undefined : () => exportData.run()}
    />
  );
}
