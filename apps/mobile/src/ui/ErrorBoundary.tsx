import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { ScreenBody } from "./ScreenBody";
import { useHideSplashScreen } from "./useHideSplashScreen";

/** Replaces a crashed screen with a way to start again. Stored data, including queued events, is untouched. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration="loadError"
          title={t("common.crashTitle")}
          message={t("common.crashMessage")}
          action={{
            label: t("common.retry"),
            icon: RefreshCwIcon,
            onPress: onRetry,
          }}
        />
      </ScreenBody>
    </Screen>
  );
}
