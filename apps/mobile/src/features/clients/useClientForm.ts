import { formatPhone } from "@tidyshift/domain/rules/phone";
import {
  createClientSchema,
  type Client,
} from "@tidyshift/domain/schemas/clients";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod";
import { useMembership } from "../../auth/membership-context";
import { pickChangedValues } from "../../forms/changed-values";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useSaveRecord } from "../../forms/useSaveRecord";
import { useZodForm } from "../../forms/useZodForm";
import { usePorts } from "../../ports/ports";
import { useCreateClient, useUpdateClient } from "./client-queries";

const formSchema = createClientSchema
  .omit({ id: true })
  .required({ language: true });
export type ClientFormValues = z.infer<typeof formSchema>;

interface ClientForm {
  clientId: string;
  form: UseFormReturn<ClientFormValues>;
  submitForm: () => void;
}

/** Edits `client`, or creates one if it is undefined. */
export function useClientForm(
  client: Client | undefined,
  onSaved: (client: Client) => void,
): ClientForm {
  const { t } = useTranslation();
  const { generateId } = usePorts();
  const { company } = useMembership();
  const [clientId] = useState(client?.id ?? generateId);
  const createClient = useCreateClient();
  const updateClient = useUpdateClient(clientId);
  const saveClient = useSaveRecord({
    isNew: client === undefined,
    create: (values: ClientFormValues) =>
      createClient.mutateAsync({ id: clientId, ...values }),
    update: updateClient.mutateAsync,
  });

  const form = useZodForm(formSchema, {
    name: client?.name ?? "",
    contactEmail: client?.contactEmail ?? "",
    contactPhone: formatPhone(client?.contactPhone ?? ""),
    language: client?.language ?? company.defaultLanguage,
    portalEnabled: client?.portalEnabled ?? true,
  });
  const { dirtyFields } = form.formState;

  const submitForm = useFormSubmit(
    form,
    async (values) => {
      const savedClient = await saveClient(
        values,
        pickChangedValues(values, dirtyFields),
      );
      const isNewlyInvited =
        savedClient.invitedAt !== null &&
        savedClient.invitedAt !== client?.invitedAt;
      toast.success(
        isNewlyInvited
          ? t("invites.sent", { email: savedClient.contactEmail })
          : t("clients.saved"),
      );
      onSaved(savedClient);
    },
    { email_in_use: "contactEmail" },
  );
  return { clientId, form, submitForm };
}
