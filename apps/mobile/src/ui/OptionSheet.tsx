import { FlashList } from "@shopify/flash-list";
import { normalizeSearchText } from "@tidyshift/domain/rules/names";
import { Fragment, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "./BottomSheet";
import { CheckRow } from "./CheckRow";
import { NoSearchResults } from "./EmptyState";
import { SearchField } from "./SearchField";
import { spacing } from "./tokens";

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of a fixed list of options and closes. A long list gets a search field. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");

  function renderOption(option: SheetOption<Value>): ReactElement {
    return (
      <CheckRow
        role="radio"
        title={option.label}
        subtitle={option.description}
        isChecked={option.value === value}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <View role="radiogroup" style={styles.fullWidth}>
          {options.map((option) => (
            <Fragment key={option.value}>{renderOption(option)}</Fragment>
          ))}
        </View>
      </BottomSheet>
    );
  }

  const matchingOptions = options.filter(({ label, description = "" }) =>
    normalizeSearchText(`${label} ${description}`).includes(
      normalizeSearchText(search),
    ),
  );
  const selectedFirst = matchingOptions.sort(
    (first, second) =>
      Number(second.value === value) - Number(first.value === value),
  );
  return (
    <BottomSheet title={title} size="full" onClose={onClose}>
      <View style={styles.search}>
        <SearchField placeholder={t("common.search")} onSearch={setSearch} />
      </View>
      <FlashList
        key={search}
        data={selectedFirst}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoSearchResults search={search} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
