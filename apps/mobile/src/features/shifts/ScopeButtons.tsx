import type { Shift, ShiftScope } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/Button";
import { spacing } from "../../ui/tokens";

/** A shift that moves to `newDate` past the end of its series can only change alone. */
export function listShiftScopes(
  { recurrence }: Shift,
  newDate?: string,
): ShiftScope[] {
  if (
    recurrence === null ||
    (newDate !== undefined && newDate > recurrence.untilDate)
  ) {
    return ["single"];
  }
  return ["single", "future"];
}

interface ScopeButtonsProps {
  /** Narrowest first. */
  scopes: ShiftScope[];
  /** Replaces "Only this shift" when there is no other scope. */
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  pendingScope?: ShiftScope;
  /** The scope that the server refused. Only a narrower one stays on offer. */
  refusedScope?: ShiftScope;
  onSelect: (scope: ShiftScope) => void;
}

/** Confirms a change. For a repeated shift the same tap chooses between this one and all future ones. */
export function ScopeButtons({
  scopes,
  label,
  isDestructive = false,
  isDisabled = false,
  pendingScope,
  refusedScope,
  onSelect,
}: ScopeButtonsProps): ReactNode {
  const { t } = useTranslation();
  const firstVariant = isDestructive ? "danger" : "primary";
  const offeredScopes =
    refusedScope === undefined
      ? scopes
      : scopes.slice(0, scopes.indexOf(refusedScope));

  return (
    <View style={styles.buttons}>
      {offeredScopes.map((scope, index) => (
        <Button
          key={scope}
          label={scopes.includes("future") ? t(`shifts.scope.${scope}`) : label}
          variant={index === 0 ? firstVariant : "neutral"}
          isLoading={scope === pendingScope}
          isDisabled={
            isDisabled || (pendingScope !== undefined && scope !== pendingScope)
          }
          onPress={() => onSelect(scope)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
