import type { Site } from "@tidyshift/domain/schemas/sites";
import ArchiveIcon from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { IconButton } from "../../ui/IconButton";
import { useDisclosure } from "../../ui/useDisclosure";
import { useArchiveSite } from "./site-queries";

export function ArchiveSiteButton({
  site: { id, name, futureShiftCount = 0 },
  onArchived,
}: {
  site: Site;
  onArchived: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const archiveAction = useArchiveSite(id, () => {
    sheet.close();
    toast.success(t("sites.archived"));
    onArchived();
  });

  return (
    <>
      <IconButton
        icon={ArchiveIcon}
        label={t("sites.archive")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t("sites.archiveTitle", { name })}
          message={
            futureShiftCount > 0
              ? `${t("sites.archiveShifts", { count: futureShiftCount })} ${t("sites.archiveMessage")}`
              : t("sites.archiveMessage")
          }
          confirmLabel={t("sites.archiveConfirm")}
          isDestructive
          isLoading={archiveAction.isPending}
          onConfirm={archiveAction.run}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
