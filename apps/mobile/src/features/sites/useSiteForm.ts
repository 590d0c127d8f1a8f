import { DEFAULT_GEOFENCE_METERS } from "@tidyshift/domain/limits";
import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { CreateSiteInput, Site } from "@tidyshift/domain/schemas/sites";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { toast } from "sonner-native";
import { useMembership } from "../../auth/membership-context";
import { pickChangedValues } from "../../forms/changed-values";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useSaveRecord } from "../../forms/useSaveRecord";
import { useZodForm } from "../../forms/useZodForm";
import { usePorts } from "../../ports/ports";
import { usePinControls, type PinControls } from "./pin/usePinControls";
import {
  siteFormSchema,
  type SiteForm,
  type SiteFormOutput,
} from "./site-form-schema";
import { useCreateSite, useRestoreSite, useUpdateSite } from "./site-queries";
import {
  PHOTO_ERROR_FIELDS,
  useSitePhotoPicker,
  type SitePhotoPicker,
} from "./useSitePhotoPicker";

interface SiteFormState {
  form: SiteForm;
  pinControls: PinControls;
  photoPicker: SitePhotoPicker;
  isSaving: boolean;
  submitForm: () => void;
  /** Saves the edits first, because a site whose client was deleted needs its new client. */
  submitAndRestore: () => void;
}

/** Edits `site`, or creates one if it is undefined. */
export function useSiteForm(
  site: Site | undefined,
  initialClientId: string | undefined,
  onSaved: () => void,
): SiteFormState {
  const { t } = useTranslation();
  const { generateId, haptics } = usePorts();
  const { financeAccess } = useMembership();
  const [siteId] = useState(site?.id ?? generateId);
  const [isAwaitingLookup, setIsAwaitingLookup] = useState(false);
  const createSite = useCreateSite();
  const updateSite = useUpdateSite(siteId);
  const restoreSite = useRestoreSite(siteId);
  const saveRecord = useSaveRecord({
    isNew: site === undefined,
    create: (values: Omit<CreateSiteInput, "id">) =>
      createSite.mutateAsync({ id: siteId, ...values }),
    update: updateSite.mutateAsync,
  });

  const form = useZodForm(siteFormSchema, {
    name: site?.name ?? "",
    clientId: site?.clientId ?? initialClientId ?? "",
    address: site?.address ?? "",
    pin: site ? toCoordinates(site) : null,
    geofenceMeters: site?.geofenceMeters ?? DEFAULT_GEOFENCE_METERS,
    instructions: site?.instructions ?? "",
    photoIds: site?.photoIds ?? [],
    accessNotes: site?.accessNotes ?? "",
    checklist: site?.checklist ?? [],
    priceChange: null,
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const pinControls = usePinControls(form);
  const photoPicker = useSitePhotoPicker(form);

  async function saveSite({
    pin,
    priceChange,
    ...fields
  }: SiteFormOutput): Promise<void> {
    const price = financeAccess &&
      priceChange && {
        pricePerVisit: priceChange.amount,
        priceEffectiveFrom: priceChange.effectiveFrom,
      };
    await photoPicker.uploadPickedPhotos(fields.photoIds);
    await saveRecord(
      { ...fields, ...pin, ...price },
      {
        ...pickChangedValues(fields, dirtyFields),
        ...(form.getFieldState("pin").isDirty && pin),
        ...price,
      },
    );
  }

  const submitValues = useFormSubmit(
    form,
    async (values) => {
      await saveSite(values);
      toast.success(t("sites.saved"));
      onSaved();
    },
    PHOTO_ERROR_FIELDS,
  );

  const submitAndRestore = useFormSubmit(
    form,
    async (values) => {
      await saveSite(values);
      await restoreSite.mutateAsync();
      toast.success(t("sites.restored"));
      onSaved();
    },
    { ...PHOTO_ERROR_FIELDS, client_deleted: "clientId" },
  );

  // Without the wait, a newly typed address would be saved with the previous address's pin.
  async function submitAfterLookup(): Promise<void> {
    setIsAwaitingLookup(true);
    const hasNewNotice = await pinControls.lookUpAddress();
    setIsAwaitingLookup(false);
    if (hasNewNotice && form.getValues("pin") !== null) {
      Keyboard.dismiss();
      haptics.play("warning");
      return;
    }
    submitValues();
  }

  return {
    form,
    pinControls,
    photoPicker,
    isSaving: isSubmitting || isAwaitingLookup,
    submitForm: () => void submitAfterLookup(),
    submitAndRestore,
  };
}
