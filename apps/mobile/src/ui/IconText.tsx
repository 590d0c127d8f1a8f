/** A line of secondary text that starts with a small icon. */
export function IconText({ icon, color = "textSecondary", children }: { icon: LucideIcon; color?: ColorName; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}><Icon icon={icon} size={16} color={color} /></View>
      <Text variant="bodySmall" color={color}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.sm },
  icon: { paddingTop: 2 },
});
