import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { FilterChip } from "../../ui/FilterChip";
import { useDisclosure } from "../../ui/useDisclosure";

/** Opens the sheet that sets a filter. */
export function PickerChip({
  label,
  renderSheet,
}: {
  label: string;
  renderSheet: (onClose: () => void) => ReactNode;
}): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <FilterChip
        label={label}
        trailingIcon={ChevronDownIcon}
        onPress={sheet.open}
      />
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}

/** Replaces a PickerChip while its filter is set. */
export function ActiveFilterChip({
  label,
  onClear,
}: {
  label: string;
  onClear: () => void;
}): ReactNode {
  return (
    <FilterChip
      label={label}
      trailingIcon={XIcon}
      isSelected
      onPress={onClear}
    />
  );
}
