import Trash2Icon from "lucide-react-native/icons/trash-2";
import UserRoundSearchIcon from "lucide-react-native/icons/user-round-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CompanyAction } from "../../api/company-queries";
import { Banner } from "../../ui/Banner";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { DestructiveRow } from "../../ui/DestructiveRow";

interface AbsenceActionsProps {
  uncoveredShiftCount: number;
  deleteAction: CompanyAction;
  onFindCover: () => void;
}

export function AbsenceActions({
  uncoveredShiftCount,
  deleteAction,
  onFindCover,
}: AbsenceActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {uncoveredShiftCount > 0 && (
        <Banner
          tone="warning"
          icon={UserRoundSearchIcon}
          title={t("absences.uncovered", { count: uncoveredShiftCount })}
          action={{ label: t("cover.title"), onPress: onFindCover }}
        />
      )}
      <DestructiveRow
        icon={Trash2Icon}
        title={t("absences.remove")}
        renderSheet={(onClose) => (
          <ConfirmSheet
            title={t("absences.removeTitle")}
            message={t("absences.removeMessage")}
            confirmLabel={t("absences.removeConfirm")}
            isDestructive
            isLoading={deleteAction.isPending}
            onConfirm={deleteAction.run}
            onClose={onClose}
          />
        )}
      />
    </>
  );
}
