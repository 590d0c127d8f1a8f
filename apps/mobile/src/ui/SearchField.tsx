import { MAX_NAME_LENGTH } from "@tidyshift/domain/limits";
import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";

const SEARCH_DELAY_MILLISECONDS = 200;
// Below this window width at font scale 1, a descriptive placeholder would be cut off.
const MIN_LONG_PLACEHOLDER_WIDTH = 300;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (search: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  onSearch,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [text, setText] = useState("");
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(
      () => reportSearch(text.trim()),
      SEARCH_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={
          width / fontScale < MIN_LONG_PLACEHOLDER_WIDTH
            ? t("common.search")
            : placeholder
        }
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        numberOfLines={1}
      />
      {text !== "" && (
        <IconButton
          icon={XIcon}
          label={t("common.clearSearch")}
          color="textSecondary"
          onPress={() => setText("")}
        />
      )}
    </View>
  );
}

/** A SearchField between a TabHeader and its list. */
export function ListSearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.listSearch}>
      <SearchField {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  listSearch: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
