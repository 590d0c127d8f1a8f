import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type {
  ProposalItem,
  SubstituteCandidate,
} from "@tidyshift/domain/schemas/substitutions";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useNow } from "../../ui/useNow";

/** Returns a function that says, in lower case, when a candidate is free on the day of `item`. */
export function useDescribeFreeTime(
  item: ProposalItem,
): (candidate: SubstituteCandidate) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isRunning = new Date(item.start) <= useNow(MINUTE_SECONDS);

  return ({ freeFrom, freeUntil }) => {
    if (isRunning) {
      return t("cover.freeNow");
    }
    if (freeFrom !== null) {
      return t("cover.freeFrom", { time: formatTime(freeFrom) });
    }
    return freeUntil === null
      ? t("cover.freeAllDay")
      : t("cover.freeUntil", { time: formatTime(freeUntil) });
  };
}
