import { useIsFocused } from "@react-navigation/native";
import type {
  ProposalItem,
  SubstitutionProposal,
} from "@tidyshift/domain/schemas/substitutions";
import CheckIcon from "lucide-react-native/icons/check";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/api-error";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { IconText } from "../../ui/IconText";
import { CoverHeader } from "./CoverHeader";
import { countShifts } from "./proposal-items";
import { ProposalList } from "./ProposalList";
import { useCoverForm, type CoverForm } from "./useCoverForm";

export function FindCoverScreen({
  route,
}: ScreenProps<"FindCover">): ReactNode {
  const { t } = useTranslation();
  const form = useCoverForm(route.params);
  return (
    <FormLoader title={t("cover.title")} query={form.query}>
      {(proposal) => <ProposalForm proposal={proposal} form={form} />}
    </FormLoader>
  );
}

function ProposalForm({
  proposal,
  form,
}: {
  proposal: SubstitutionProposal;
  form: CoverForm;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isSourceRemoved = hasErrorCode(form.query.error, "not_found");
  const hasItems = proposal.items.length > 0;

  return (
    <FormScreen
      title={t("cover.title")}
      isDirty={hasItems && form.manualChoices.length > 0}
      // The absence can be removed in the form above this screen, which closes first.
      isDone={form.isDone || (isSourceRemoved && isFocused)}
      isList={hasItems}
      footer={
        hasItems ? (
          <ApplyFooter items={proposal.items} form={form} />
        ) : (
          <Button
            label={t("common.done")}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      {hasItems ? (
        <ProposalList proposal={proposal} form={form} />
      ) : (
        <>
          {proposal.absence && (
            <CoverHeader source={form.source} proposal={proposal} />
          )}
          <EmptyState
            illustration="shiftFinished"
            title={t("cover.emptyTitle")}
            message={t("cover.emptyMessage")}
          />
        </>
      )}
    </FormScreen>
  );
}

function ApplyFooter({
  items,
  form,
}: {
  items: ProposalItem[];
  form: CoverForm;
}): ReactNode {
  const { t } = useTranslation();
  const unfilledCount = countShifts(
    items.filter(({ substituteId }) => substituteId === null),
  );
  return (
    <>
      <ConnectionNotice />
      {form.hasScheduleChanged && (
        <Banner
          tone="warning"
          icon={RefreshCwIcon}
          title={t("cover.changedTitle")}
          message={t("cover.changedMessage")}
        />
      )}
      {unfilledCount > 0 && (
        <IconText icon={CircleAlertIcon} color="warning">
          {t("cover.unfilled", { count: unfilledCount })}
        </IconText>
      )}
      <Button
        label={t("cover.apply", { count: countShifts(items) })}
        icon={CheckIcon}
        isDisabled={form.query.isPaused}
        isLoading={form.isApplying || form.query.isFetching}
        onPress={form.applyProposal}
      />
    </>
  );
}
