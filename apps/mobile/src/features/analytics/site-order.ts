import { useState } from "react";
import { useMembership } from "../../auth/membership-context";

export const SITE_ORDER_PARAMS = {
  highestRevenue: { sort: "revenue" },
  highestCost: { sort: "cost" },
  highestMargin: { sort: "margin" },
  lowestMargin: { sort: "margin", direction: "asc" },
  mostHours: { sort: "workedSeconds" },
  mostVisits: { sort: "visitCount" },
  longestVisits: { sort: "averageDurationSeconds" },
  name: { sort: "name" },
} as const;

export type SiteOrder = keyof typeof SITE_ORDER_PARAMS;

const FINANCE_ORDERS: SiteOrder[] = [
  "highestRevenue",
  "highestCost",
  "highestMargin",
  "lowestMargin",
];
const GENERAL_ORDERS: SiteOrder[] = [
  "mostHours",
  "mostVisits",
  "longestVisits",
  "name",
];

export interface SiteSorting {
  order: SiteOrder;
  availableOrders: SiteOrder[];
  setOrder: (order: SiteOrder) => void;
}

/** An order by an amount reverts to the default when finance access is withdrawn. */
export function useSiteSorting(): SiteSorting {
  const { financeAccess } = useMembership();
  const defaultOrder = financeAccess ? "highestRevenue" : "mostHours";
  const [order, setOrder] = useState<SiteOrder>(defaultOrder);
  const availableOrders = financeAccess
    ? [...FINANCE_ORDERS, ...GENERAL_ORDERS]
    : GENERAL_ORDERS;

  return {
    order: availableOrders.includes(order) ? order : defaultOrder,
    availableOrders,
    setOrder,
  };
}
