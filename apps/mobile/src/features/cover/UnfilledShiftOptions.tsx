import type { ProposalItem } from "@tidyshift/domain/schemas/substitutions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { findChoice, type CoverForm } from "./useCoverForm";

/** Chooses between keeping and canceling a shift that has no substitute. */
export function UnfilledShiftOptions({
  item,
  form,
}: {
  item: ProposalItem;
  form: CoverForm;
}): ReactNode {
  const { t } = useTranslation();
  const choice = findChoice(form.manualChoices, item);

  return (
    <SegmentedControl
      options={[
        {
          value: "keep",
          label: t(
            item.hasTeammates ? "cover.keepTeammates" : "cover.leaveUnassigned",
          ),
        },
        {
          value: "cancel",
          label: t(item.series ? "closures.submit" : "cover.cancelShift"),
        },
      ]}
      value={choice?.cancel ? "cancel" : "keep"}
      onChange={(value) =>
        form.setChoice({
          shiftId: item.shiftId,
          substituteId: null,
          cancel: value === "cancel",
        })
      }
    />
  );
}
