import type { UseQueryResult } from "@tanstack/react-query";
import { addDays } from "@tidyshift/domain/rules/calendar";
import {
  MAX_CLOSURE_SHIFTS,
  type Closure,
  type ClosureCounts,
} from "@tidyshift/domain/schemas/closures";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { describeError, hasErrorCode } from "../../api/api-error";
import { useErrorToast } from "../../api/useErrorToast";
import { FormScreen } from "../../forms/FormScreen";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { PeriodFields } from "../absences/PeriodFields";
import { ClosedSitesField } from "./ClosedSitesField";
import { useApplyClosure, useClosurePreview } from "./closure-queries";

export function ClosureFormScreen(): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const tomorrow = addDays(useToday(), 1);
  const [initialClosure] = useState<Closure>({
    siteIds: [],
    from: tomorrow,
    to: tomorrow,
  });
  const [closure, setClosure] = useState(initialClosure);
  const preview = useClosurePreview(closure);
  const mutation = useApplyClosure();
  const shiftCount = preview.data?.shiftCount ?? 0;

  function applyClosure(): void {
    mutation.mutate(
      { ...closure, expectedShiftCount: shiftCount },
      {
        onSuccess: (counts) =>
          toast.success(
            t("shifts.result.canceled", { count: counts.shiftCount }),
          ),
        onError(error) {
          showErrorToast(error);
          void preview.refetch();
        },
      },
    );
  }

  return (
    <FormScreen
      title={t("closures.title")}
      isDirty={closure !== initialClosure}
      isDone={mutation.isSuccess}
      footer={
        <Button
          label={
            shiftCount === 0
              ? t("closures.submit")
              : t("closures.submitCount", { count: shiftCount })
          }
          icon={BanIcon}
          variant="danger"
          isDisabled={shiftCount === 0}
          isLoading={mutation.isPending || preview.isFetching}
          onPress={applyClosure}
        />
      }
    >
      <Text color="textSecondary">{t("closures.intro")}</Text>
      <ClosedSitesField
        siteIds={closure.siteIds}
        onChange={(siteIds) => setClosure({ ...closure, siteIds })}
      />
      <PeriodFields
        range={closure}
        onChange={(range) => setClosure({ ...closure, ...range })}
      />
      <ClosurePreview query={preview} />
    </FormScreen>
  );
}

function ClosurePreview({
  query,
}: {
  query: UseQueryResult<ClosureCounts>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if (query.isPaused) {
    return (
      <Banner
        tone="warning"
        icon={CloudOffIcon}
        title={t("common.offlineTitle")}
        message={t("common.offlineMessage")}
      />
    );
  }
  // The form sends only valid input, so this is the limit on the number of shifts.
  if (hasErrorCode(query.error, "validation_failed")) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={t("closures.tooMany", {
          maximum: formatNumber(MAX_CLOSURE_SHIFTS),
        })}
      />
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={describeError(t, query.error)}
        action={{
          label: t("common.retry"),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  if (query.data === undefined) {
    return null;
  }

  const { shiftCount, startedCount } = query.data;
  return (
    <>
      {shiftCount === 0 ? (
        <Banner tone="neutral" icon={CalendarIcon} title={t("closures.none")} />
      ) : (
        <Banner
          tone="warning"
          icon={CalendarXIcon}
          title={t("closures.affected", { count: shiftCount })}
          message={t("closures.affectedHint")}
        />
      )}
      {startedCount > 0 && (
        <IconText icon={CircleDotIcon}>
          {t("closures.started", { count: startedCount })}
        </IconText>
      )}
    </>
  );
}
