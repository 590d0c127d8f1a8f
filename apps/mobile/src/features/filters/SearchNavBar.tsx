import { useNavigation } from "@react-navigation/native";
import SearchIcon from "lucide-react-native/icons/search";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/IconButton";
import { NavBar } from "../../ui/NavBar";
import { SearchField } from "../../ui/SearchField";
import { spacing } from "../../ui/tokens";

interface SearchNavBarProps {
  title: string;
  placeholder: string;
  onSearch: (search: string) => void;
}

/** A NavBar whose action shows and hides a search field below it. */
export function SearchNavBar({
  title,
  placeholder,
  onSearch,
}: SearchNavBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onSearch("");
  }

  return (
    <>
      <NavBar
        title={title}
        onBack={() => navigation.goBack()}
        action={
          <IconButton
            icon={isSearching ? SearchXIcon : SearchIcon}
            label={t(isSearching ? "filters.closeSearch" : "common.search")}
            onPress={toggleSearch}
          />
        }
      />
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            placeholder={placeholder}
            onSearch={onSearch}
            autoFocus
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
