import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { usePorts } from "../../ports/ports";
import type { KeyValueStorage } from "../../ports/storage";

/** The note is sent with the clock-out. The photos are already queued; the draft records which ones are the user's own. */
export interface FinishDraft {
  note: string;
  photoIds: string[];
}

function getDraftKey(timeEntryId: string): string {
  return `finishDraft.${timeEntryId}`;
}

export function readFinishDraft(
  storage: KeyValueStorage,
  timeEntryId: string,
): FinishDraft {
  const savedDraft = storage.getItem(getDraftKey(timeEntryId));
  return savedDraft === null
    ? { note: "", photoIds: [] }
    : (JSON.parse(savedDraft) as FinishDraft);
}

export function removeFinishDraft(
  storage: KeyValueStorage,
  timeEntryId: string,
): void {
  storage.removeItem(getDraftKey(timeEntryId));
}

/** Each change is stored at once, so the draft survives a restart. */
export function useFinishDraft(timeEntryId: string): {
  draft: FinishDraft;
  updateDraft: (changes: Partial<FinishDraft>) => void;
} {
  const { t } = useTranslation();
  const { storage } = usePorts();
  const [draft, setDraft] = useState(() =>
    readFinishDraft(storage, timeEntryId),
  );
  // A notification can open the same shift in a second screen, which edits the same draft.
  useFocusEffect(
    useCallback(
      () => setDraft(readFinishDraft(storage, timeEntryId)),
      [storage, timeEntryId],
    ),
  );

  function updateDraft(changes: Partial<FinishDraft>): void {
    const newDraft = { ...draft, ...changes };
    try {
      storage.setItem(getDraftKey(timeEntryId), JSON.stringify(newDraft));
      setDraft(newDraft);
    } catch {
      toast.error(t("sync.storageFailed"));
    }
  }
  return { draft, updateDraft };
}
