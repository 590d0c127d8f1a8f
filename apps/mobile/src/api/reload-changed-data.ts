import type { QueryClient, QueryFilters } from "@tanstack/react-query";

/**
 * Refetches after a change on the server. Invalidation alone lets a query's first fetch finish,
 * although its response may predate the change.
 */
export async function reloadChangedData(
  queryClient: QueryClient,
  filters?: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ["company"] });
  await queryClient.invalidateQueries(filters);
}
