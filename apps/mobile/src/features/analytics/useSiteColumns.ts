import type { SiteAnalytics } from "@tidyshift/domain/schemas/analytics";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import type { ColorName } from "../../ui/tokens";
import { useTextScale } from "../../ui/useTextScale";
import { useFormatHours } from "./useFormatHours";

/** From this total on, three amounts with decimals leave no room for the name. */
const MIN_ROUNDED_TOTAL = 1000;
/** The average over a formatted amount in the `label` text variant. */
const CHARACTER_WIDTH = 8.6;
const MIN_COLUMN_WIDTH = 56;
const UNKNOWN_AMOUNT = "–";

/** One site, or the totals of all sites. */
export type SiteFigures = Pick<
  SiteAnalytics,
  "name" | "visitCount" | "workedSeconds"
> &
  Partial<SiteAnalytics>;

interface SiteColumn {
  title: string;
  formatValue: (figures: SiteFigures) => string;
  /** A column with a color is also bold. */
  getColor?: (figures: SiteFigures) => ColorName;
}

export interface SiteColumns {
  columns: SiteColumn[];
  columnWidth: number;
  hasAmounts: boolean;
  isRounded: boolean;
}

export function hasMissingRates({
  unpricedVisitCount = 0,
  uncostedSeconds = 0,
}: SiteFigures): boolean {
  return unpricedVisitCount > 0 || uncostedSeconds > 0;
}

function getMarginColor(figures: SiteFigures): ColorName {
  if (hasMissingRates(figures) && !figures.isLossMaking) {
    return "textSecondary";
  }
  return Number(figures.margin) < 0 ? "danger" : "primary";
}

/** Amounts with finance access, otherwise visits and hours. The columns are sized to fit `totals`. */
export function useSiteColumns(totals: SiteFigures): SiteColumns {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney, formatNumber } = useFormatters();
  const formatHours = useFormatHours();
  const textScale = useTextScale();
  const isRounded = [totals.revenue, totals.cost].some(
    (amount) => Number(amount) >= MIN_ROUNDED_TOTAL,
  );

  function formatAmount(amount: string | null | undefined): string {
    if (typeof amount !== "string") {
      return UNKNOWN_AMOUNT;
    }
    return isRounded
      ? formatShortMoney(Number(amount).toFixed(0))
      : formatMoney(amount);
  }

  const financeColumns: SiteColumn[] = [
    {
      title: t("analytics.revenue"),
      formatValue: ({ revenue }) => formatAmount(revenue),
    },
    {
      title: t("analytics.cost"),
      formatValue: ({ cost }) => formatAmount(cost),
    },
    {
      title: t("analytics.margin"),
      formatValue: ({ margin }) => formatAmount(margin),
      getColor: getMarginColor,
    },
  ];
  const generalColumns: SiteColumn[] = [
    {
      title: t("reports.visits"),
      formatValue: ({ visitCount }) => formatNumber(visitCount),
    },
    {
      title: t("tabs.hours"),
      formatValue: ({ workedSeconds }) => formatHours(workedSeconds),
      getColor: () => "primary",
    },
  ];
  const hasAmounts = totals.revenue !== undefined;
  const columns = hasAmounts ? financeColumns : generalColumns;
  const textWidths = columns.map(
    ({ formatValue }) => formatValue(totals).length * CHARACTER_WIDTH,
  );

  return {
    columns,
    columnWidth: Math.max(MIN_COLUMN_WIDTH, ...textWidths) * textScale,
    hasAmounts,
    isRounded,
  };
}
