import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { FilterRow } from "../../ui/FilterChip";
import { spacing } from "../../ui/tokens";

/** The filter chips above a screen's list, followed by the notice of a lost connection. */
export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <FilterRow>{children}</FilterRow>
      <View style={styles.notice}>
        <ConnectionNotice />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
