import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError, isAccessError } from "../api/api-error";
import { useFormatters } from "../i18n/FormattersProvider";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScreenBody } from "./ScreenBody";
import { Skeleton, SkeletonList } from "./Skeleton";
import { StickyFooter } from "./StickyFooter";
import { Text } from "./Text";

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  errorUpdatedAt: number;
  isPaused: boolean;
  /** `data` belongs to the previous filter or search. */
  isPlaceholderData?: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Repeats the layout of the loaded screen. Defaults to a list. */
  skeleton?: ReactNode;
  errorTitle?: string;
  /** A sentence that follows the description of the error. */
  errorHint?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even if stale. Without data it fills the screen with the loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  errorTitle,
  errorHint,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  // The server has withdrawn the record or the access, so the saved copy must not be shown.
  const isWithdrawn = isAccessError(query.error);
  // A paused query would show the previous filter's data until the connection returns.
  const isOutdated = query.isPaused && query.isPlaceholderData === true;

  if (query.data !== undefined && !isWithdrawn && !isOutdated) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="offline"
          title={t("common.offlineTitle")}
          message={t("common.offlineMessage")}
        />
      </ScreenBody>
    );
  }
  if (query.error === null) {
    return <Skeleton>{skeleton}</Skeleton>;
  }
  if (isWithdrawn) {
    return (
      <ScreenBody isRefreshable>
        <EmptyState
          illustration="noResults"
          title={t("common.unavailableTitle")}
          message={describeError(t, query.error)}
        />
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenBody>
        <EmptyState
          illustration="loadError"
          title={errorTitle ?? t("common.loadErrorTitle")}
          message={[describeError(t, query.error), errorHint]
            .filter(Boolean)
            .join(" ")}
        />
      </ScreenBody>
      <StickyFooter variant="plain">
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t("common.lastTried", {
            time: formatTime(new Date(query.errorUpdatedAt)),
          })}
        </Text>
        <Button
          label={t("common.retry")}
          icon={RefreshCwIcon}
          onPress={() => void query.refetch()}
        />
      </StickyFooter>
    </>
  );
}
