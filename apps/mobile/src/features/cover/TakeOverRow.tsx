import type { ProposalItem } from "@tidyshift/domain/schemas/substitutions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import type { CoverForm } from "./useCoverForm";

/** Chooses the user as the substitute. A proposal never suggests an owner or manager. */
export function TakeOverRow({
  item,
  form,
}: {
  item: ProposalItem;
  form: CoverForm;
}): ReactNode {
  const { t } = useTranslation();
  const { memberId, name } = useMembership();
  const isReplacingSelf = form.query.data?.replacedMemberName === name;
  if (memberId === undefined || isReplacingSelf) {
    return null;
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={t("cover.takeOver")}
      onPress={() =>
        form.setChoice({
          shiftId: item.shiftId,
          substituteId: memberId,
          substituteName: name,
        })
      }
    />
  );
}
