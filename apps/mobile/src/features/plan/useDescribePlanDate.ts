import type { Plan } from "@tidyshift/domain/schemas/plan";
import type { DateStyle } from "@tidyshift/locales/formatters";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";

/** Returns a function that words a plan's next or last date, if it has one worth showing. */
export function useDescribePlanDate(
  style: DateStyle,
): (plan: Plan) => string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return ({ status, renewsAt, endsAt }) => {
    if (endsAt !== null) {
      return t(status === "canceled" ? "plan.endedOn" : "plan.endsOn", {
        date: formatDate(endsAt, style),
      });
    }
    if (renewsAt === null || status === "past_due") {
      return undefined;
    }
    return t(status === "trial" ? "plan.startsOn" : "plan.renewsOn", {
      date: formatDate(renewsAt, style),
    });
  };
}
