import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { ApiResult } from "../../api/api-client";

/** A report row has the ID of its member or site. Lists expect it as `id`. */
export type WithId<Item> = Item & { id: string };

export async function addItemIds<Item>(
  request: Promise<ApiResult<Page<Item>>>,
  getId: (item: Item) => string,
): Promise<ApiResult<Page<WithId<Item>>>> {
  const { data, ...result } = await request;
  return {
    ...result,
    data: data && {
      ...data,
      items: data.items.map((item) => ({ ...item, id: getId(item) })),
    },
  };
}
