export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
}

export function TextField({ label, isLabelHidden = false, icon, error, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label" aria-hidden>{label}</Text>}
      <View style={[styles.frame, getFieldOutline(colors, { isFocused, hasError: error !== undefined })]}>
        {icon && <Icon icon={icon} />}
        <Input
          aria-label={label}
          onFocus={(event) => { setIsFocused(true); onFocus?.(event); }}
          onBlur={(event) => { setIsFocused(false); onBlur?.(event); }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
