import {
  activityKindSchema,
  type ActivityEventQuery,
} from "@tidyshift/domain/schemas/activity-events";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "../../ui/FilterChip";
import { OptionSheet } from "../../ui/OptionSheet";
import { useDisclosure } from "../../ui/useDisclosure";

type KindFilter = ActivityEventQuery["kind"];

export function KindFilterChip({
  value,
  onChange,
}: {
  value: KindFilter;
  onChange: (kind: KindFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  if (value !== undefined) {
    return (
      <FilterChip
        label={t(`activity.kinds.${value}`)}
        trailingIcon={XIcon}
        isSelected
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <FilterChip
        label={t("activity.kind")}
        trailingIcon={ChevronDownIcon}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t("activity.kind")}
          options={activityKindSchema.options.map((kind) => ({
            value: kind,
            label: t(`activity.kinds.${kind}`),
          }))}
          value={undefined}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
