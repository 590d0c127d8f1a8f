const SEARCH_DELAY_MILLISECONDS = 200;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (search: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, onSearch, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState("");
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), SEARCH_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} />
      <Input role="searchbox" aria-label={placeholder} placeholder={placeholder} value={text} onChangeText={setText} autoFocus={autoFocus} autoCapitalize="none" autoCorrect={false} enterKeyHint="search" maxLength={MAX_NAME_LENGTH} numberOfLines={1} />
      {text !== "" && <IconButton icon={XIcon} label={t("common.clearSearch")} color="textSecondary" onPress={() => setText("")} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.lg, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
}));
