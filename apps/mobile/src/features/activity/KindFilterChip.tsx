import {
  activityKindSchema,
  type ActivityEventQuery,
} from "@tidyshift/domain/schemas/activity-events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "../../ui/OptionSheet";
import { ActiveFilterChip, PickerChip } from "../filters/PickerChip";

type KindFilter = ActivityEventQuery["kind"];

export function KindFilterChip({
  value,
  onChange,
}: {
  value: KindFilter;
  onChange: (kind: KindFilter) => void;
}): ReactNode {
  const { t } = useTranslation();

  return value === undefined ? (
    <PickerChip
      label={t("activity.kind")}
      renderSheet={(onClose) => (
        <OptionSheet
          title={t("activity.kind")}
          options={activityKindSchema.options.map((kind) => ({
            value: kind,
            label: t(`activity.kinds.${kind}`),
          }))}
          value={undefined}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  ) : (
    <ActiveFilterChip
      label={t(`activity.kinds.${value}`)}
      onClear={() => onChange(undefined)}
    />
  );
}
