import type { UseQueryResult } from "@tanstack/react-query";
import type {
  AppliedSubstitutions,
  ProposalItem,
  SubstitutionChoice,
  SubstitutionProposal,
  SubstitutionSource,
} from "@tidyshift/domain/schemas/substitutions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { hasErrorCode } from "../../api/api-error";
import { useErrorToast } from "../../api/useErrorToast";
import { usePorts } from "../../ports/ports";
import { useApplySubstitutions, useProposal } from "./cover-queries";

/** What the user decided for one item of the proposal. */
export interface ManualChoice extends SubstitutionChoice {
  substituteName?: string;
}

export interface CoverForm {
  source: SubstitutionSource;
  query: UseQueryResult<SubstitutionProposal>;
  /** Newest first, so that the newest wins a conflict. */
  manualChoices: ManualChoice[];
  /** True from the server's refusal to apply a stale proposal until the next choice or attempt. */
  hasScheduleChanged: boolean;
  isApplying: boolean;
  isDone: boolean;
  setChoice: (choice: ManualChoice) => void;
  applyProposal: () => void;
}

export function findChoice(
  choices: ManualChoice[],
  { shiftId }: ProposalItem,
): ManualChoice | undefined {
  return choices.find((choice) => choice.shiftId === shiftId);
}

export function useCoverForm(source: SubstitutionSource): CoverForm {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const showErrorToast = useErrorToast();
  const [manualChoices, setManualChoices] = useState<ManualChoice[]>([]);
  const [keptChoices, setKeptChoices] = useState<SubstitutionChoice[]>([]);
  const [isDone, setIsDone] = useState(false);
  const query = useProposal(source, keptChoices);
  const mutation = useApplySubstitutions();
  const { items = [], revision, remainingCount } = query.data ?? {};

  /** The other substitutes are sent too, so that only one that conflicts with `choice` changes. */
  function setChoice(choice: ManualChoice): void {
    const choices = [
      choice,
      ...manualChoices.filter(({ shiftId }) => shiftId !== choice.shiftId),
    ];
    const suggestions = items.filter(
      (item) => item.substituteId !== null && !findChoice(choices, item),
    );
    mutation.reset();
    setManualChoices(choices);
    setKeptChoices(
      [...choices, ...suggestions].map(({ shiftId, substituteId }) => ({
        shiftId,
        substituteId,
      })),
    );
  }

  function handleSuccess({ changedCount }: AppliedSubstitutions): void {
    if (changedCount > 0) {
      haptics.play("success");
      toast.success(t("shifts.result.updated", { count: changedCount }));
    }
    setManualChoices([]);
    setIsDone(remainingCount === 0 || changedCount === 0);
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, "schedule_changed")) {
      haptics.play("warning");
      void query.refetch();
    } else {
      // The toast offers no retry, because that would send the choices from before a later change.
      showErrorToast(error);
    }
  }

  function applyProposal(): void {
    const choices = items.map((item) => ({
      shiftId: item.shiftId,
      substituteId: item.substituteId,
      cancel: !item.isStarted && findChoice(manualChoices, item)?.cancel,
    }));
    mutation.mutate(
      { source, revision, items: choices },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  return {
    source,
    query,
    manualChoices,
    hasScheduleChanged: hasErrorCode(mutation.error, "schedule_changed"),
    isApplying: mutation.isPending,
    isDone,
    setChoice,
    applyProposal,
  };
}
