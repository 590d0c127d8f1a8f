import type { UseQueryResult } from "@tanstack/react-query";
import type { Account } from "@tidyshift/domain/schemas/account";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAuth } from "../../auth/auth-context";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { Skeleton, SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { StickyFooter } from "../../ui/StickyFooter";
import { radii } from "../../ui/tokens";
import { useHideSplashScreen } from "../../ui/useHideSplashScreen";

/** Shown between signing in and the first answer about the user's companies. */
export function AccountPendingScreen({
  query,
}: {
  query: UseQueryResult<Account>;
}): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  useHideSplashScreen();

  if (!query.isError && !query.isPaused) {
    return (
      <Screen>
        <Skeleton>
          <SkeletonBlock width={180} height={56} radius={radii.md} />
          <SkeletonList />
        </Skeleton>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration="loadError"
          title={t("auth.unreachable")}
          message={t("auth.unreachableHint")}
        />
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t("common.retry")}
          icon={RefreshCwIcon}
          onPress={() => void query.refetch()}
        />
        <Button label={t("common.signOut")} variant="text" onPress={signOut} />
      </StickyFooter>
    </Screen>
  );
}
