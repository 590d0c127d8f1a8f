import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { isAccessError } from "../api/api-error";
import { NavBar } from "../ui/NavBar";
import { QueryView } from "../ui/QueryView";
import { Screen } from "../ui/Screen";
import { SkeletonForm } from "../ui/Skeleton";

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Renders a FormScreen. */
  children: (data: Data) => ReactNode;
}

/**
 * Loads the record that a form edits. A form reads its default values once, so this waits for
 * a refetch of a stale saved copy, and falls back to that copy if the server does not answer.
 */
export function FormLoader<Data>({
  title,
  query,
  children,
}: FormLoaderProps<Data>): ReactNode {
  const navigation = useNavigation();
  const isAwaitingRefetch = query.isFetching && query.failureCount === 0;
  const [isReady, setIsReady] = useState(false);
  if (
    !isReady &&
    query.data !== undefined &&
    !isAwaitingRefetch &&
    !isAccessError(query.error)
  ) {
    setIsReady(true);
  }

  if (isReady && query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen>
      <NavBar title={title} isModal onBack={() => navigation.goBack()} />
      <QueryView
        query={{ ...query, data: undefined }}
        skeleton={<SkeletonForm />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
