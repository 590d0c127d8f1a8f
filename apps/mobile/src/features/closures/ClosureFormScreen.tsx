import { addDays } from "@tidyshift/domain/rules/calendar";
import type { Closure } from "@tidyshift/domain/schemas/closures";
import BanIcon from "lucide-react-native/icons/ban";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useErrorToast } from "../../api/useErrorToast";
import { FormScreen } from "../../forms/FormScreen";
import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { PeriodFields } from "../absences/PeriodFields";
import { ClosedSitesField } from "./ClosedSitesField";
import { useApplyClosure, useClosurePreview } from "./closure-queries";
import { ClosurePreview } from "./ClosurePreview";

/** The first day defaults to the later of the route's `date` and tomorrow. */
export function ClosureFormScreen({
  route,
}: ScreenProps<"ClosureForm">): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const tomorrow = addDays(useToday(), 1);
  const { date = tomorrow } = route.params ?? {};
  const firstDate = date > tomorrow ? date : tomorrow;
  const [initialClosure] = useState<Closure>({
    siteIds: [],
    from: firstDate,
    to: firstDate,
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
