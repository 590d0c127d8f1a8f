/** The large title of an onboarding screen, with its explanation. */
export function PageIntro({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title1">{title}</Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
});
